import { useCallback } from 'react';

import { compareByPosition } from '../../../domain/tasks/positions';
import { useRows } from '../data/useRows';

export function useCellTasks(quadrant, filter) {
  const isInCell = useCallback(
    (task) => task.quadrant === quadrant && filter(task),
    [filter, quadrant]
  );
  return useRows('task', isInCell, compareByPosition);
}
