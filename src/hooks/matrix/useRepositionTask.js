import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { canEditProject } from '../../../domain/access';
import { compareByPosition, planPlacement } from '../../../domain/tasks/positions';
import { isLive } from '../../../domain/tasks/states';
import { useAccount } from '../data/useAccount';
import { useEngine } from '../data/useEngine';
import { useTaskActions } from '../data/useTaskActions';
import { useQuadrantName } from '../useQuadrantName';

/**
 * Returns the two ways to reposition a task. The order is that of `project`, or of all projects
 * together when it is undefined. Hidden tasks keep their positions.
 */
export function useRepositionTask(project) {
  const { t } = useTranslation('matrix');
  const engine = useEngine();
  const { userId } = useAccount();
  const { updateTasksWithUndo } = useTaskActions();
  const getQuadrantName = useQuadrantName(project);
  const projectId = project?.id;

  const planUpdates = useCallback(
    (task, quadrant, afterId) => {
      const isInCell = (row) =>
        row.quadrant === quadrant && isLive(row) && (!projectId || row.projectId === projectId);
      const isEditable = ({ id }) => {
        const rowProject = engine.getRow('project', engine.getRow('task', id)?.projectId);
        return canEditProject(rowProject, userId, Date.now());
      };
      const cellTasks = engine.getRows('task').filter(isInCell).sort(compareByPosition);
      return planPlacement(cellTasks, task.id, afterId)
        .filter(isEditable)
        .map(({ id, position }) => {
          const changesQuadrant = id === task.id && quadrant !== task.quadrant;
          return { id, fields: changesQuadrant ? { quadrant, position } : { position } };
        });
    },
    [engine, projectId, userId]
  );

  const repositionTask = useCallback(
    (task, quadrant, afterId) => engine.updateMany('task', planUpdates(task, quadrant, afterId)),
    [engine, planUpdates]
  );

  const moveToQuadrant = useCallback(
    (task, quadrant) => {
      if (quadrant === task.quadrant) return;
      const message = t('movedTo', { name: getQuadrantName(quadrant) });
      updateTasksWithUndo(planUpdates(task, quadrant, null), message);
    },
    [getQuadrantName, planUpdates, t, updateTasksWithUndo]
  );

  return { repositionTask, moveToQuadrant };
}
