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
 * The tasks of one cell, in order. A task completed through `toggleDone` stays for a moment, so
 * that its tick is seen and a double tap does not complete the task below it.
 */
export function useCellTasks(quadrant, filter) {
  const actions = useTaskActions();
  const [tickedTask, setTickedTask] = useState(null);
  const isInCell = useCallback(
    (task) => task.quadrant === quadrant && filter(task),
    [filter, quadrant]
  );
  const matchingTasks = useRows('task', isInCell, compareByPosition);

  useEffect(() => {
    if (!tickedTask) return undefined;
    const timeout = setTimeout(() => setTickedTask(null), motion.slow);
    return () => clearTimeout(timeout);
  }, [tickedTask]);

  const tasks = useMemo(() => {
    const isHidden = tickedTask && !matchingTasks.some(({ id }) => id === tickedTask.id);
    return isHidden ? includeTask(matchingTasks, tickedTask) : matchingTasks;
  }, [matchingTasks, tickedTask]);

  const toggleDone = useCallback(
    (task) => {
      setTickedTask(task.status === 'done' ? null : { ...task, status: 'done' });
      actions.toggleDone(task);
    },
    [actions]
  );

  return { tasks, taskCount: matchingTasks.length, toggleDone };
}
