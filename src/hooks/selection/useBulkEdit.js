import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { canBeAssigned } from '../../../domain/access';
import { compareByPosition } from '../../../domain/tasks/positions';
import { isLive } from '../../../domain/tasks/states';
import { useSelectionStore } from '../../store/selectionStore';
import { useEditableProjects } from '../data/useEditableProjects';
import { useNow } from '../data/useNow';
import { useRows } from '../data/useRows';
import { useTaskActions } from '../data/useTaskActions';

/** The pickers' `project` prop for several `projects`: the members assignable in all of them. */
function intersectProjects(projects, now) {
  const members = Object.entries(projects[0]?.members ?? {}).filter(([userId]) =>
    projects.every((project) => canBeAssigned(project, userId, now))
  );
  return { members: Object.fromEntries(members), overLimitIds: [] };
}

/** The selected tasks that the user can edit, and one undoable update for all of them. */
export function useBulkEdit() {
  const { t } = useTranslation('matrix');
  const { ids, clear } = useSelectionStore();
  const { updateTasksWithUndo } = useTaskActions();
  const editableProjects = useEditableProjects();
  const now = useNow();

  const isSelected = useCallback(
    (task) =>
      ids.has(task.id) && isLive(task) && editableProjects.some(({ id }) => id === task.projectId),
    [editableProjects, ids]
  );
  const tasks = useRows('task', isSelected, compareByPosition);
  const projectIds = new Set(tasks.map((task) => task.projectId));
  const projects = editableProjects.filter(({ id }) => projectIds.has(id));

  function updateSelected(fields, messageKey = 'selection.updated') {
    const updates = tasks.map(({ id }) => ({ id, fields }));
    updateTasksWithUndo(updates, t(messageKey, { count: tasks.length }));
    clear();
  }

  const project = projects.length === 1 ? projects[0] : intersectProjects(projects, now);
  return { tasks, project, updateSelected };
}
