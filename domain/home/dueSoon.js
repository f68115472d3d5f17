import { addDaysToDay, getDayEnd, getDayStart } from '../days.js';
import { createDueRangeFilter } from '../filters/dueRange.js';
import { getReminderRecipientId } from '../notifications/reminders.js';
import { isOverdue } from '../tasks/deadlines.js';
import { isLive, isOpen } from '../tasks/states.js';

const DUE_SOON_DAY_COUNT = 7;

// Home shows a user the tasks that would remind them: assigned to them, or theirs and unassigned.
function isOwnTask(task, { userId, projectIds }) {
  return getReminderRecipientId(task) === userId && projectIds.has(task.projectId);
}

/** Matches the user's open tasks that are overdue or due within 7 days of `today`. */
export function createDueSoonFilter(context) {
  const lastDay = addDaysToDay(context.today, DUE_SOON_DAY_COUNT);
  const isDueInRange = createDueRangeFilter({ to: lastDay }, context.timeZone);
  return (task) => isDueInRange(task) && isOpen(task) && isOwnTask(task, context);
}

/** Returns a function that maps a task to 'overdue', 'due', 'done' or null, for `today`. */
export function createTodayClassifier(context, now) {
  const { today, timeZone } = context;
  const dayStart = getDayStart(today, timeZone);
  const dayEnd = getDayEnd(today, timeZone);
  const isDueByToday = createDueRangeFilter({ to: today }, timeZone);

  return (task) => {
    if (!isLive(task) || !isOwnTask(task, context)) return null;
    if (task.status === 'done') {
      return task.completedAt >= dayStart && task.completedAt <= dayEnd ? 'done' : null;
    }
    if (isOverdue(task, now)) return 'overdue';
    return isDueByToday(task) ? 'due' : null;
  };
}
