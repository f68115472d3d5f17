import { useTranslation } from 'react-i18next';

import { getCopyFields } from '../../../domain/tasks/copyTask';
import { showToast } from '../../services/toast';
import { useEngine } from '../data/useEngine';
import { useOpenTask } from '../useOpenTask';

export function useDuplicateTask() {
  const { t } = useTranslation('matrix');
  const engine = useEngine();
  const openTask = useOpenTask();

  return function duplicateTask(task) {
    const project = engine.getRow('project', task.projectId);
    const copyId = engine.create('task', getCopyFields(task, project, Date.now()));
    showToast({
      message: t('duplicated'),
      actionLabel: t('open'),
      onAction: () => openTask(copyId),
    });
  };
}
