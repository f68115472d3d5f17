import { isInPeriod } from './periods.js';

/** The member id under which tasks without an assignee are counted. */
export const UNASSIGNED_ID = 'unassigned';

/** The metrics that a report shows for each member. */
export const MEMBER_METRICS = ['created', 'completed', 'overdue'];

// A day deadline is the same calendar day in every time zone.
function isDueInPeriod(task, period) {
  if (task.dueDay) return task.dueDay >= period.firstDay && task.dueDay <= period.lastDay;
  return isInPeriod(task.deadline, period);
}

// For the current period this reduces to: the deadline has passed and the task is not done.
function isOverdueAtPeriodEnd(task, period, now) {
  const wasOpen = task.createdAt < period.end && (task.completedAt ?? Infinity) >= period.end;
  return wasOpen && task.deadline !== null && task.deadline < Math.min(period.end, now);
}

function getAssigneeId(task) {
  return task.ownerId ?? UNASSIGNED_ID;
}

/**
 * Which live tasks each metric counts, and the member whom it credits. The context is
 * { period, now, project }. An archived project has no outstanding work, but keeps its history.
 */
export const METRICS = {
  created: {
    includes: (task, { period }) => isInPeriod(task.createdAt, period),
    getMemberId: (task) => task.createdBy,
  },
  completed: {
    includes: (task, { period }) => isInPeriod(task.completedAt, period),
    getMemberId: (task) => task.ownerId ?? task.completedBy ?? UNASSIGNED_ID,
  },
  overdue: {
    includes: (task, { period, now, project }) =>
      !project.archived && isOverdueAtPeriodEnd(task, period, now),
    getMemberId: getAssigneeId,
  },
  openDue: {
    includes: (task, { period, project }) =>
      !project.archived && task.completedAt === null && isDueInPeriod(task, period),
    getMemberId: getAssigneeId,
  },
};

/** True if `task` is counted in `figure`: a metric, optionally for one member or quadrant. */
export function isTaskInFigure(task, { metric, memberId, quadrant }, context) {
  const { includes, getMemberId } = METRICS[metric];
  return (
    includes(task, context) &&
    (memberId === undefined || getMemberId(task) === memberId) &&
    (quadrant === undefined || task.quadrant === quadrant)
  );
}

/** Returns completed / (completed + openDue), or null when the divisor is 0. */
export function getCompletionRate({ completed, openDue }) {
  const divisor = completed + openDue;
  return divisor === 0 ? null : completed / divisor;
}
