import { useCallback } from 'react';

import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { openQuickAdd } from '../../store/quickAddStore';
import { Matrix } from '../Matrix/Matrix';

export function ProjectMatrix({ project, filter, emptyReason }) {
  const projectId = project.id;
  const { canEdit } = useProjectAccess(projectId);
  const addTask = useCallback(
    (quadrant) => openQuickAdd({ projectId, quadrant }, { staysOpen: true }),
    [projectId]
  );
  return (
    <Matrix
      project={project}
      filter={filter}
      emptyReason={emptyReason}
      onAddTask={canEdit ? addTask : undefined}
      selectionScope={canEdit ? projectId : undefined}
    />
  );
}
