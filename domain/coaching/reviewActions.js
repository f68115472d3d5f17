import { canEditProject } from '../access.js';
import { addDaysToDay } from '../days.js';

export const MAX_SUGGESTED_DELEGATE_COUNT = 3;

/** The other members of `project` who can complete a task that is given to them. */
export function listDelegateIds(project, userId, now) {
  return project.memberIds.filter((id) => id !== userId && canEditProject(project, id, now));
}

export const buildAssignment = (ownerId) => ({ type: 'assign', fields: { ownerId } });

/** Returns the one-tap actions of a review step as `{ type, fields }`; `fields` is the payload. */
export function listReviewActions(step, { today, delegateIds }) {
  const completion = { type: 'complete', fields: { status: 'done' } };
  const deletion = { type: 'delete', fields: { deleted: true } };
  const buildMove = (quadrant) => ({ type: 'move', fields: { quadrant } });
  const buildDeadline = (dayCount) => ({
    type: 'schedule',
    fields: { dueDay: addDaysToDay(today, dayCount) },
  });
  const assignments = delegateIds.slice(0, MAX_SUGGESTED_DELEGATE_COUNT).map(buildAssignment);

  return {
    overdue: [completion, buildDeadline(0), buildDeadline(1), buildDeadline(7)],
    stale: [completion, buildDeadline(0), buildMove(2), buildMove(3)],
    undated: [buildDeadline(7), buildDeadline(14), buildDeadline(28), buildMove(4)],
    undelegated: [...assignments, completion, buildMove(4)],
    old: [deletion, buildMove(2), completion],
  }[step];
}
