import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';
import { useEditableProjects } from '../data/useEditableProjects';
import { useOperation } from '../data/useOperation';
import { useInbox } from './useInbox';
import { useInboxTasks } from './useInboxTasks';

export function useInboxSorting() {
  const { t } = useTranslation('capture');
  const { inboxId } = useInbox();
  const tasks = useInboxTasks();
  const projects = useEditableProjects().filter((project) => !project.isInbox);
  // 'moved' or 'skipped' by task id. A move counts at once, so the next card does not wait for it.
  const [outcomes, setOutcomes] = useState({});
  const setOutcome = (taskId, outcome) =>
    setOutcomes((others) => ({ ...others, [taskId]: outcome }));

  const moveBack = useOperation('tasks.move', {
    onSuccess: (_result, { taskId }) => setOutcome(taskId, undefined),
  });
  const move = useOperation('tasks.move', {
    onMutate: ({ taskId }) => setOutcome(taskId, 'moved'),
    onError: (_error, { taskId }) => setOutcome(taskId, undefined),
    onSuccess(_result, { taskId, projectId }) {
      showToast({
        message: t('inbox.moved', { project: projects.find(({ id }) => id === projectId)?.name }),
        actionLabel: t('common:undo'),
        onAction: () => moveBack.mutate({ taskId, projectId: inboxId }),
      });
    },
  });

  const remainingTasks = tasks.filter(({ id }) => !outcomes[id]);
  const [task] = remainingTasks;
  return {
    task,
    projects,
    remainingCount: remainingTasks.length,
    skippedCount: tasks.filter(({ id }) => outcomes[id] === 'skipped').length,
    moveTask: (projectId) => move.mutate({ taskId: task.id, projectId }),
    skipTask: () => setOutcome(task.id, 'skipped'),
  };
}
