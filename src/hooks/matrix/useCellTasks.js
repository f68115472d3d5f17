import { useCallback, useEffect, useMemo, useState } from 'react';

import { compareByPosition } from '../../../domain/tasks/positions';
import { motion } from '../../theme/tokens';
import { useRows } from '../data/useRows';
import { useTaskActions } from '../data/useTaskActions';

function includeTask(sortedTasks, task) {
  const index = sortedTasks.findIndex((other) => compareByPosition(other, task) >= 0);
  if (index === -1) return [...sortedTasks, task];
  return [...sortedTasks.slice(0, index), task, ...sortedTasks.slice(index)];
}

/**
 * The tasks of one cell, in order. A task completed through `toggleDone` stays for `motion.slow`, so
 * that its checked state renders and a double tap does not complete the task below it.
 */
export function useCellTasks(quadrant, filter) {
  const actions = useTaskActions();
  const [completedTask, setCompletedTask] = useState(null);
  const isInCell = useCallback(
    (task) => task.quadrant === quadrant && filter(task),
    [filter, quadrant]
  );
  const matchingTasks = useRows('task', isInCell, compareByPosition);

  useEffect(() => {
    if (!completedTask) return undefined;
    const timeout = setTimeout(() => setCompletedTask(null), motion.slow);
    return () => clearTimeout(timeout);
  }, [completedTask]);

  const tasks = useMemo(() => {
    const isHidden = completedTask && !matchingTasks.some(({ id }) => id === completedTask.id);
    return isHidden ? includeTask(matchingTasks, completedTask) : matchingTasks;
  }, [matchingTasks, completedTask]);

  const toggleDone = useCallback(
    (task) => {
      setCompletedTask(task.status === 'done' ? null : { ...task, status: 'done' });
      actions.toggleDone(task);
    },
    [actions]
  );

  return { tasks, taskCount: matchingTasks.length, toggleDone };
}
