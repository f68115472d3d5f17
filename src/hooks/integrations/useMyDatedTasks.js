import { useCallback, useMemo } from 'react';

import { isOpen } from '../../../domain/tasks/states';
import { useAccount } from '../data/useAccount';
import { useProjects } from '../data/useProjects';
import { useRows } from '../data/useRows';

const compareByDeadline = (a, b) => a.deadline - b.deadline;

/** The user's open tasks that have a deadline, earliest first, and the projects that hold them. */
export function useMyDatedTasks() {
  const { userId } = useAccount();
  const projects = useProjects();
  const isMyDatedTask = useCallback(
    (task) => task.ownerId === userId && task.deadline !== null && isOpen(task),
    [userId]
  );
  const datedTasks = useRows('task', isMyDatedTask, compareByDeadline);

  return useMemo(() => {
    const projectIds = new Set(projects.map(({ id }) => id));
    return { projects, tasks: datedTasks.filter((task) => projectIds.has(task.projectId)) };
  }, [datedTasks, projects]);
}
