import { useMemo } from 'react';

import { compareByDisplayName } from '../../../domain/compareByName';
import { useArchivedProjects } from '../data/useArchivedProjects';
import { useProjects } from '../data/useProjects';

/** Returns `{ id, displayName }` by name for the members of `project`, or of every project. */
export function useProjectMembers({ project, includesArchived }) {
  const activeProjects = useProjects();
  const archivedProjects = useArchivedProjects();
  return useMemo(() => {
    const projects = includesArchived ? [...archivedProjects, ...activeProjects] : activeProjects;
    const members = Object.assign(
      {},
      ...(project ? [project] : projects).map((row) => row.members)
    );
    return Object.entries(members)
      .map(([id, { displayName }]) => ({ id, displayName }))
      .sort(compareByDisplayName);
  }, [project, includesArchived, activeProjects, archivedProjects]);
}
