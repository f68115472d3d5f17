import { HOUR_MS } from '../days.js';
import { REMINDER_LEAD_HOURS } from '../limits.js';
import { isOverdue } from '../tasks/deadlines.js';
import { isOpen } from '../tasks/states.js';

// A task is checked at every selectable lead time, so a change of that setting needs no rescheduling.
const CHECKPOINT_HOURS = [...REMINDER_LEAD_HOURS].reverse();

function hasOpenDeadline(task) {
  return Boolean(task) && isOpen(task) && task.deadline !== null;
}

function getDueKey(task) {
  return task.dueDay ?? task.deadline;
}

function getCheckpoints(deadline) {
  const firstOverdueInstant = deadline + 1;
  const leadInstants = CHECKPOINT_HOURS.map((hours) => deadline - hours * HOUR_MS);
  return [...leadInstants, firstOverdueInstant];
}

function isImportedPastDeadline(before, after) {
  const isDeadlineEdited = Boolean(before) && getDueKey(before) !== getDueKey(after);
  return Boolean(after.importId) && !isDeadlineEdited && isOverdue(after, after.updatedAt);
}

export function getReminderRecipientId(task) {
  return task.ownerId ?? task.createdBy;
}

/**
 * Returns the check to enqueue after a task write, or null. Each deadline has its own check, so the
 * order in which triggers run has no effect.
 */
export function planReminderCheck(before, after) {
  if (!hasOpenDeadline(after) || isImportedPastDeadline(before, after)) return null;
  if (hasOpenDeadline(before) && before.deadline === after.deadline) return null;
  return {
    id: `${after.id}-${after.deadline}`,
    taskId: after.id,
    deadline: after.deadline,
    checkAt: getCheckpoints(after.deadline)[0],
  };
}

/** A check is obsolete once its task is completed, deleted or rescheduled. */
export function isCheckCurrent(check, task) {
  return hasOpenDeadline(task) && task.deadline === check.deadline;
}

/** Returns the first checkpoint after `now`, or null once `deadline` has passed. */
export function getNextCheckTime(deadline, now) {
  return getCheckpoints(deadline).find((checkpoint) => checkpoint > now) ?? null;
}

/** Returns the due_soon or overdue event that applies to `task` at `now`, or null. */
export function getReminderEvent(task, leadHours, now) {
  if (now < task.deadline - leadHours * HOUR_MS) return null;
  const type = isOverdue(task, now) ? 'overdue' : 'due_soon';
  return {
    id: `${type}-${task.id}-${getDueKey(task)}`,
    type,
    userId: getReminderRecipientId(task),
    actorId: null,
  };
}
