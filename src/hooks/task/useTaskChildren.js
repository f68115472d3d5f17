import { useCallback } from 'react';

import { compareByCreation } from '../../../domain/compareByCreation';
import { isLive } from '../../../domain/tasks/states';
import { useRows } from '../data/useRows';

/** A task's rows of `entity` ('comment' or 'attachment'), oldest first. */
export function useTaskChildren(entity, taskId) {
  const belongsToTask = useCallback((row) => row.taskId === taskId && isLive(row), [taskId]);
  return useRows(entity, belongsToTask, compareByCreation);
}
