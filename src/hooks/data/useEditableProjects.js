import { useMemo } from 'react';

import { canEditProject } from '../../../domain/access';
import { useAccount } from './useAccount';
import { useNow } from './useNow';
import { useProjects } from './useProjects';

/** The projects in which the user can change tasks, including the Inbox once it exists. */
export function useEditableProjects() {
  const { userId } = useAccount();
  const projects = useProjects();
  const now = useNow();
  return useMemo(
    () => projects.filter((project) => canEditProject(project, userId, now)),
    [projects, userId, now]
  );
}
