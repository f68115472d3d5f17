import { useMemo } from 'react';

import { isInScope } from '../../../domain/matrix/scopes';
import { useAccount } from '../data/useAccount';
import { useProjects } from '../data/useProjects';
import { useSyncStatus } from '../data/useSyncStatus';
import { isFetchingProjects } from '../sync/useIsLoadingAccount';
import { useViewFilter } from './useViewFilter';

/** The filter for the tasks in `scope` across the user's unarchived projects. */
export function useMyTasksFilter(scope) {
  const { userId } = useAccount();
  const projects = useProjects();
  const isInView = useMemo(() => {
    const projectIds = new Set(projects.map(({ id }) => id));
    return (task) => projectIds.has(task.projectId) && isInScope(task, scope, userId);
  }, [projects, scope, userId]);
  const isLoading = useSyncStatus(isFetchingProjects);
  return useViewFilter(isInView, isLoading);
}
