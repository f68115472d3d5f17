import { canBeAssigned } from '../access.js';
import { getNextOccurrenceFields } from '../repeats/nextOccurrence.js';
import { buildTask } from './buildTask.js';
import { getContentFields } from './copyTask.js';

// Occurrence ids are '<id of the first task>~<number>', so every writer derives the same one.
const SEPARATOR = '~';

export function getSeriesId(taskId) {
  return taskId.split(SEPARATOR)[0];
}

export function getNextOccurrenceId(taskId) {
  const [seriesId, number = 0] = taskId.split(SEPARATOR);
  return `${seriesId}${SEPARATOR}${Number(number) + 1}`;
}

function buildNextOccurrence(task, { project, actorId, now }) {
  const ownerId = project && canBeAssigned(project, task.ownerId, now) ? task.ownerId : null;
  const timeZone = project?.members[ownerId ?? actorId]?.timezone ?? 'UTC';
  const fields = {
    ...getContentFields(task),
    projectId: task.projectId,
    ownerId,
    ...getNextOccurrenceFields(task, { completedAt: task.completedAt, timeZone }),
  };
  return {
    ...buildTask(fields, { project, actorId, now: task.completedAt }),
    id: getNextOccurrenceId(task.id),
    createdBy: task.createdBy,
    assignedBy: ownerId && task.assignedBy,
    isRetracted: false,
  };
}

/**
 * The new state of the occurrence that follows a changed task, or null if it stays as it is.
 * Completing creates it once. Reopening retracts it, unless someone has edited it since.
 */
export function planNextOccurrence({ before, after, existing }, context) {
  if (!after.repeat || before.status === after.status) return null;

  if (after.status === 'done' && (!existing || existing.isRetracted)) {
    const generatedVersion = (existing?.version ?? 0) + 1;
    return { ...buildNextOccurrence(after, context), generatedVersion };
  }
  if (before.status === 'done' && existing && existing.version === existing.generatedVersion) {
    return { ...existing, deletedAt: context.now, isRetracted: true };
  }
  return null;
}
