import { useCallback, useMemo } from 'react';

import { isTeamProject } from '../../../domain/reports/people';
import { isOpen } from '../../../domain/tasks/states';
import { useProjects } from '../data/useProjects';

/** A teammate as seen through the projects shared with them. `person` is undefined without any. */
export function usePerson(personId) {
  const allProjects = useProjects();
  const projects = useMemo(
    () =>
      allProjects.filter(
        (project) => isTeamProject(project) && project.memberIds.includes(personId)
      ),
    [allProjects, personId]
  );
  const projectIds = useMemo(() => new Set(projects.map(({ id }) => id)), [projects]);
  const isMatrixTask = useCallback(
    (task) => task.ownerId === personId && isOpen(task) && projectIds.has(task.projectId),
    [personId, projectIds]
  );

  return { person: projects[0]?.members[personId], projectIds, isMatrixTask };
}
