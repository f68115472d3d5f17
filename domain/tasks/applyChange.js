import { getDayDeadline } from './deadlines.js';

const NEW_CHECKLIST_ITEM = { done: false, position: 0 };

function mergeTags(tags, tagUpdates) {
  const addedTags = Object.keys(tagUpdates).filter((tag) => tagUpdates[tag]);
  return [...new Set([...tags, ...addedTags])].filter((tag) => tagUpdates[tag] !== false);
}

function mergeChecklist(checklist, itemUpdates) {
  const merged = { ...checklist };
  for (const [itemId, fields] of Object.entries(itemUpdates)) {
    const item = fields && { ...NEW_CHECKLIST_ITEM, ...merged[itemId], ...fields };
    // An update without `text` to an item that someone removed must not bring it back blank.
    if (item?.text) merged[itemId] = item;
    else delete merged[itemId];
  }
  return merged;
}

function getCompletionFields(task, status, { actorId, actedAt }) {
  if (status === undefined || status === task.status) return {};
  if (status === 'done') return { completedAt: actedAt, completedBy: actorId };
  return { completedAt: null, completedBy: null };
}

function getQuadrantFields(task, quadrant, actedAt) {
  if (quadrant === undefined || quadrant === task.quadrant) return {};
  return { quadrantChangedAt: actedAt, slidToUrgent: task.quadrant === 2 && quadrant === 1 };
}

function getDeadlineFields(task, payload, { project, timeZone }) {
  const isSet = 'dueDay' in payload || 'deadline' in payload;
  if (!isSet && !('ownerId' in payload)) return {};

  const { dueDay = null, deadline = null } = isSet ? payload : task;
  if (!dueDay) return { dueDay, deadline };
  const { ownerId = task.ownerId } = payload;
  return { dueDay, deadline: getDayDeadline({ dueDay, ownerId }, project, timeZone) };
}

/** Merges `change.payload` into `task` field by field, with the fields that derive from it. */
export function applyChange(task, change, { project, actorId, now }) {
  const { deleted, tags, checklist, ...fields } = change.payload;
  const actedAt = Math.min(change.createdAt, now);
  const timeZone = project?.members[actorId]?.timezone ?? 'UTC';

  const next = {
    ...task,
    ...fields,
    ...getCompletionFields(task, fields.status, { actorId, actedAt }),
    ...getQuadrantFields(task, fields.quadrant, actedAt),
    ...getDeadlineFields(task, fields, { project, timeZone }),
  };
  if (next.ownerId !== task.ownerId) next.assignedBy = next.ownerId && actorId;
  if (deleted !== undefined) next.deletedAt = deleted ? (task.deletedAt ?? now) : null;
  if (tags) next.tags = mergeTags(task.tags, tags);
  if (checklist) next.checklist = mergeChecklist(task.checklist, checklist);
  return next;
}
