import { useTranslation } from 'react-i18next';

import { formatProjectMarkdown } from '../../../domain/integrations/projectMarkdown';
import { compareByPosition } from '../../../domain/tasks/positions';
import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { isOpen } from '../../../domain/tasks/states';
import { describeTaskDetails } from '../../locales/describeTaskDetails';
import { formatDay } from '../../locales/format';
import { renderMatrixPage } from '../../services/matrixPage';
import { printHtml } from '../../services/print';
import { showToast } from '../../services/toast';
import { useEngine } from '../data/useEngine';
import { useProfile } from '../data/useProfile';
import { useCopyText } from '../useCopyText';
import { useQuadrantName } from '../useQuadrantName';
import { useToday } from '../useToday';

/** The menu entries that copy and print `project`'s open tasks. */
export function useProjectDocumentActions(project) {
  const { t } = useTranslation('integrations');
  const engine = useEngine();
  const clock = { timeZone: useProfile().timezone, today: useToday() };
  const getQuadrantName = useQuadrantName(project);
  const copyText = useCopyText();

  function buildOutline() {
    const tasks = engine
      .getRows('task')
      .filter((task) => task.projectId === project.id && isOpen(task))
      .sort(compareByPosition);
    const sections = QUADRANTS.map((quadrant) => ({
      quadrant,
      name: getQuadrantName(quadrant),
      description: t(`common:quadrants.${quadrant}.description`),
      items: tasks
        .filter((task) => task.quadrant === quadrant)
        .map((task) => ({ title: task.title, details: describeTaskDetails(task, project, clock) })),
    }));
    return {
      title: project.name,
      date: formatDay(clock.today, 'withYear'),
      emptyText: t('outline.empty'),
      sections,
    };
  }

  function printMatrix() {
    const html = renderMatrixPage(buildOutline(), (count) => t('outline.more', { count }));
    printHtml(html).catch(() => showToast({ message: t('errors.print_failed'), tone: 'danger' }));
  }

  return [
    {
      label: t('documents.markdown.label'),
      icon: 'clipboard',
      onPress: () => copyText(formatProjectMarkdown(buildOutline())),
    },
    { label: t('documents.print.label'), icon: 'printer', onPress: printMatrix },
  ];
}
