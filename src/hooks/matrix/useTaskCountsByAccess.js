import { useMemo } from 'react';

import { useCounts } from '../data/useCounts';
import { useEditableProjects } from '../data/useEditableProjects';

/** Counts the tasks that pass `filter` (stable), and those of them that the user can edit. */
export function useTaskCountsByAccess(filter) {
  const editableProjects = useEditableProjects();
  const getAccess = useMemo(() => {
    const editableIds = new Set(editableProjects.map(({ id }) => id));
    return (task) => filter(task) && (editableIds.has(task.projectId) ? 'editable' : 'readOnly');
  }, [editableProjects, filter]);
  const { editable = 0, readOnly = 0 } = useCounts('task', getAccess);
  return { taskCount: editable + readOnly, editableCount: editable };
}
