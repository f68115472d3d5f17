import { useCallback } from 'react';

import { compareByCreation } from '../../../domain/compareByCreation';
import { isLive } from '../../../domain/tasks/states';
import { useAccount } from '../data/useAccount';
import { useLiveQuery } from '../data/useLiveQuery';
import { useRow } from '../data/useRow';
import { useRows } from '../data/useRows';

// Rules check that the task is outside the Trash, so a client queries one task at a time.
function buildClientQuery(entity, task) {
  return {
    path: entity === 'comment' ? `tasks/${task.id}/comments` : 'attachments',
    where: [
      ['projectId', '==', task.projectId],
      ['taskId', '==', task.id],
      ['deletedAt', '==', null],
    ],
  };
}

/** A task's rows of `entity` ('comment' or 'attachment'), oldest first. */
export function useTaskChildren(entity, taskId) {
  const { isClient, includesDiscussion } = useAccount();
  const belongsToTask = useCallback((row) => row.taskId === taskId && isLive(row), [taskId]);
  const syncedRows = useRows(entity, belongsToTask, compareByCreation);
  const clientTask = useRow('task', isClient && includesDiscussion ? taskId : undefined);
  const { rows: clientRows } = useLiveQuery(clientTask && buildClientQuery(entity, clientTask));
  return isClient ? [...clientRows].sort(compareByCreation) : syncedRows;
}
