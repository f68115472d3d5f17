import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { foldText, splitSearchTerms } from '../../../domain/search/foldText';
import { isOpen } from '../../../domain/tasks/states';
import { useEngine } from '../data/useEngine';
import { useProjects } from '../data/useProjects';
import { useOpenTask } from '../useOpenTask';
import { useTaskSuggestions } from '../useTaskSuggestions';

const MAX_COMMAND_COUNT = 8;

/** The entries of the command palette that match `text`: `appCommands`, projects, then tasks. */
export function useCommands(text, appCommands) {
  const { t } = useTranslation('matrix');
  const navigation = useNavigation();
  const engine = useEngine();
  const openTask = useOpenTask();
  const terms = splitSearchTerms(text);

  const projectCommands = useProjects().map((project) => ({
    id: `project:${project.id}`,
    icon: 'folder',
    label: project.name,
    hint: t('project'),
    run: () => navigation.navigate('Project', { projectId: project.id }),
  }));
  const taskCommands = useTaskSuggestions(text, isOpen, MAX_COMMAND_COUNT).map((task) => ({
    id: `task:${task.id}`,
    icon: 'circle',
    label: task.title,
    hint: engine.getRow('project', task.projectId)?.name,
    run: () => openTask(task.id),
  }));

  const namedCommands = [...appCommands, ...projectCommands].filter(({ label }) =>
    terms.every((term) => foldText(label).includes(term))
  );
  return [...namedCommands, ...taskCommands].slice(0, MAX_COMMAND_COUNT);
}
