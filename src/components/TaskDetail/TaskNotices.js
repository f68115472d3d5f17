import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useEngine } from '../../hooks/data/useEngine';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { describeError } from '../../locales/describeError';
import { ClientOfflineNotice } from '../ClientLinks/ClientOfflineNotice';
import { ReadOnlyNotice } from '../Project/ReadOnlyNotice';
import { Notice } from '../ui/Notice';

export function TaskNotices({ task }) {
  const { t } = useTranslation('task');
  const engine = useEngine();
  const { restoreTask } = useTaskActions();
  const { canEdit, readOnlyReason, role } = useProjectAccess(task.projectId);
  const wasMerged = useSyncStatus(
    useCallback((status) => status.mergedIds.includes(task.id), [task.id])
  );

  return (
    <>
      {Boolean(task.deletedAt) && (
        <Notice
          tone="warning"
          icon="trash-2"
          message={t('trash.notice')}
          actionLabel={canEdit && t('trash.restore')}
          onAction={() => restoreTask(task)}
        />
      )}
      {readOnlyReason && (
        <ReadOnlyNotice
          projectId={task.projectId}
          tone="neutral"
          message={describeError({ reason: readOnlyReason })}
        />
      )}
      {role === 'client' && <ClientOfflineNotice />}
      {wasMerged && (
        <Notice icon="users" message={t('merged')} onDismiss={() => engine.dismissMerge(task.id)} />
      )}
    </>
  );
}
