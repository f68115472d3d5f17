import { useMemo } from 'react';

import { isLive } from '../../../domain/tasks/states';
import { useProjects } from '../data/useProjects';
import { useRows } from '../data/useRows';

/** Returns the live tasks that pass `filter`, in the project `projectId` or in every active one. */
export function useFilteredTasks(filter, compare, projectId) {
  const projects = useProjects();
  const isIncluded = useMemo(() => {
    const projectIds = new Set(projectId ? [projectId] : projects.map(({ id }) => id));
    return (task) => isLive(task) && projectIds.has(task.projectId) && filter(task);
  }, [filter, projectId, projects]);
  return useRows('task', isIncluded, compare);
}
