import { useCallback } from 'react';

import { isRestorable } from '../../../domain/tasks/states';
import { useNow } from '../data/useNow';
import { useRows } from '../data/useRows';

const compareByDeletion = (a, b) => b.deletedAt - a.deletedAt;

/** The project's deleted tasks that can still be restored, most recently deleted first. */
export function useTrashedTasks(projectId) {
  const now = useNow();
  const isInTrash = useCallback(
    (task) => task.projectId === projectId && isRestorable(task, now),
    [projectId, now]
  );
  return useRows('task', isInTrash, compareByDeletion);
}
