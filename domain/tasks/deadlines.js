import { getDayEnd, toDay } from '../days.js';

/** The day on which `task` shows for a reader in `timeZone`, or null without a deadline. */
export function getDueDay(task, timeZone) {
  if (task.deadline === null) return null;
  return task.dueDay ?? toDay(task.deadline, timeZone);
}

export function isOverdue(task, now) {
  return task.deadline !== null && task.deadline < now && task.status !== 'done';
}

/** A day deadline ends in the assignee's time zone, or in the editor's while unassigned. */
export function getDayDeadline({ dueDay, ownerId }, project, editorTimeZone) {
  return getDayEnd(dueDay, project?.members[ownerId]?.timezone ?? editorTimeZone);
}
