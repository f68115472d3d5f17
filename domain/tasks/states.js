import { RETENTION_MS } from '../limits.js';

export const STATUSES = ['open', 'in_progress', 'done'];

/** True for any synced row that is not soft-deleted. */
export function isLive(row) {
  return !row.deletedAt;
}

export function isOpen(task) {
  return isLive(task) && task.status !== 'done';
}

/** Retracted occurrences and move tombstones are soft-deleted too, but are not in the Trash. */
export function isRestorable(task, now) {
  if (isLive(task) || task.isRetracted || task.movedTaskId) return false;
  return now - task.deletedAt < RETENTION_MS;
}
