import { useTranslation } from 'react-i18next';

import { URGENT_COUNTERPARTS } from '../../../domain/coaching/urgency';
import { countDaysBetween } from '../../../domain/days';
import { getDueDay, isOverdue } from '../../../domain/tasks/deadlines';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useProjectAccess } from '../data/useProjectAccess';
import { useTaskActions } from '../data/useTaskActions';
import { useRepositionTask } from '../matrix/useRepositionTask';
import { useQuadrantName } from '../useQuadrantName';
import { useToday } from '../useToday';

/** The reason and the two actions for a task for which `isBecomingUrgent` holds. */
export function useUrgency(task) {
  const { t } = useTranslation('coaching');
  const { project, canEdit } = useProjectAccess(task.projectId);
  const { timezone } = useProfile();
  const { updateTasksWithUndo } = useTaskActions();
  const { moveToQuadrant } = useRepositionTask(project);
  const getQuadrantName = useQuadrantName(project);
  const today = useToday();
  const now = useNow();

  const targetQuadrant = URGENT_COUNTERPARTS[task.quadrant];
  const names = {
    current: getQuadrantName(task.quadrant),
    target: getQuadrantName(targetQuadrant),
  };
  const dayCount = Math.max(0, countDaysBetween(today, getDueDay(task, timezone)));

  function dismissMark() {
    const fields = { urgencyDismissedFor: task.deadline };
    updateTasksWithUndo([{ id: task.id, fields }], t('urgency.kept', names));
  }

  return {
    canEdit,
    reason: isOverdue(task, now)
      ? t('urgency.overdue', names)
      : t('urgency.dueIn', { ...names, count: dayCount }),
    moveLabel: t('urgency.move', names),
    moveTask: () => moveToQuadrant(task, targetQuadrant),
    dismissMark,
  };
}
