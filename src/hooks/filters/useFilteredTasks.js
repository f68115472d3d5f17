import { useMemo } from 'react';

import { isLive } from '../../../domain/tasks/states';
import { useProjects } from '../data/useProjects';
import { useRows } from '../data/useRows';

/** Returns the live tasks that pass `filter` in `projectIds`, or in every active project if empty. */
export function useFilteredTasks(filter, compare, projectIds) {
  const projects = useProjects();
  const isIncluded = useMemo(() => {
    const includedIds = new Set(projectIds.length > 0 ? projectIds : projects.map(({ id }) => id));
    return (task) => isLive(task) && includedIds.has(task.projectId) && filter(task);
  }, [filter, projectIds, projects]);
  return useRows('task', isIncluded, compare);
}
