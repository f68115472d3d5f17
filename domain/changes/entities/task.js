import { assertCanEditProject, canBeAssigned, getRole } from '../../access.js';
import { Refusal } from '../../errors.js';
import { MAX_CHECKLIST_ITEM_COUNT, MAX_TAG_COUNT, RETENTION_MS } from '../../limits.js';
import { applyChange } from '../../tasks/applyChange.js';
import { buildTask } from '../../tasks/buildTask.js';
import { getNextOccurrenceId, planNextOccurrence } from '../../tasks/occurrences.js';

// Security rules cannot loop, so they cannot validate lists and maps.
const SERVER_ONLY_FIELDS = ['tags', 'checklist', 'repeat'];

/** True when the change overwrites notes that its author never saw. */
function isReplacingNotes(task, { payload, baseNotes }) {
  if (payload.notes === undefined || baseNotes === undefined) return false;
  return ![baseNotes, payload.notes, ''].includes(task.notes);
}

export const taskEntity = {
  listReads(change, task) {
    const projectId = task?.projectId ?? change.payload.projectId;
    return [
      projectId && { entity: 'project', id: projectId },
      change.payload.status && { entity: 'task', id: getNextOccurrenceId(change.entityId) },
    ];
  },

  canRead(task, { read, actorId }) {
    return getRole(read('project', task.projectId), actorId) !== null;
  },

  authorize({ change, before, after }, { read, actorId, now }) {
    const project = read('project', after.projectId);
    assertCanEditProject(project, actorId, now);
    // The purge may have selected the task already, and would delete it even if it were restored.
    if (before?.deletedAt && now - before.deletedAt >= RETENTION_MS) {
      throw new Refusal('not-found', 'not_found');
    }

    const { ownerId } = change.payload;
    if (ownerId && ownerId !== before?.ownerId && !canBeAssigned(project, ownerId, now)) {
      throw new Refusal('failed-precondition', 'assignee_unavailable');
    }
    const itemCount = Object.keys(after.checklist).length;
    if (after.tags.length > MAX_TAG_COUNT || itemCount > MAX_CHECKLIST_ITEM_COUNT) {
      throw new Refusal('out-of-range', 'too_many_items');
    }
  },

  create({ payload, createdAt }, { read, actorId, now }) {
    const project = read('project', payload.projectId);
    return buildTask(payload, { project, actorId, now: Math.min(createdAt, now) });
  },

  update(task, change, { read, actorId, now }) {
    // An edit to an occurrence that someone has retracted brings it back, so the edit is kept.
    const current = task.isRetracted ? { ...task, isRetracted: false, deletedAt: null } : task;
    const project = read('project', task.projectId);
    const next = applyChange(current, change, { project, actorId, now });
    return isReplacingNotes(task, change) ? { ...next, notesReplacedAt: now } : next;
  },

  listSideEffects({ change, before, after }, { read, actorId, now }) {
    const existing = read('task', getNextOccurrenceId(after.id));
    const project = read('project', after.projectId);
    const occurrence = planNextOccurrence({ before, after, existing }, { project, actorId, now });
    const replacedNotes = isReplacingNotes(before, change) && {
      id: String(before.version),
      taskId: before.id,
      notes: before.notes,
      replacedBy: actorId,
      replacedAt: now,
    };
    return [
      occurrence && { entity: 'task', before: existing, row: occurrence },
      replacedNotes && { entity: 'replacedNotes', row: replacedNotes },
    ];
  },

  isWritableBy(userId, task, { payload }) {
    if (SERVER_ONLY_FIELDS.some((name) => name in payload)) return false;
    // The server creates and retracts the next occurrence.
    if (task?.repeat && payload.status) return false;
    return !task || task.createdBy === userId;
  },
};
