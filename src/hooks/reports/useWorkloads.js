import { useCallback, useMemo } from 'react';

import { getWorkloadKey, isTeamProject, listWorkloads } from '../../../domain/reports/people';
import { isOpen } from '../../../domain/tasks/states';
import { useCounts } from '../data/useCounts';

/** Each member's open tasks in those of `projects` that are shared, from the device's copy. */
export function useWorkloads(projects) {
  const teamProjects = useMemo(() => projects.filter(isTeamProject), [projects]);
  const projectIds = useMemo(() => new Set(teamProjects.map(({ id }) => id)), [teamProjects]);
  const getKey = useCallback(
    (task) => (isOpen(task) && projectIds.has(task.projectId) ? getWorkloadKey(task) : null),
    [projectIds]
  );
  return listWorkloads(teamProjects, useCounts('task', getKey));
}
