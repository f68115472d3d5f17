import { isLive, isOpen } from '../tasks/states.js';

// An event is { id, type, userId, actorId }. Its id is derived from its cause, so a
// redelivered trigger creates no duplicate.

function isForAnotherUser({ userId, actorId }) {
  return Boolean(userId) && userId !== actorId;
}

// Neither an imported task nor the next occurrence of a repeat is a new assignment.
export function isGenerated(before, after) {
  return (!before && Boolean(after.importId)) || after.version === after.generatedVersion;
}

/** Returns the events that a task write causes. `before` is undefined when the task was created. */
export function listTaskEvents(before, after) {
  if (!after || !isLive(after) || isGenerated(before, after)) return [];

  const buildEvent = (type, userId, actorId) => ({
    id: `${type}-${after.id}-${after.version}`,
    type,
    userId,
    actorId,
  });
  const events = [];
  if (isOpen(after) && after.ownerId !== before?.ownerId) {
    events.push(buildEvent('assigned', after.ownerId, after.updatedBy));
  }
  if (before && before.status !== 'done' && after.status === 'done' && isDelegated(after)) {
    events.push(buildEvent('completed', after.assignedBy, after.completedBy));
  }
  return events.filter(isForAnotherUser);
}

function isDelegated(task) {
  return Boolean(task.ownerId) && task.assignedBy !== task.ownerId;
}

/** Returns one event each for the assignee, the creator, `commenterIds` and mentioned users. */
export function listCommentEvents(comment, task, commenterIds) {
  const mentionIds = comment.mentionIds ?? [];
  const userIds = new Set([task.ownerId, task.createdBy, ...commenterIds, ...mentionIds]);
  return [...userIds]
    .map((userId) => ({
      id: `comment-${task.id}-${comment.id}-${userId}`,
      type: 'comment',
      userId,
      actorId: comment.authorId,
      comment,
      isMention: mentionIds.includes(userId),
    }))
    .filter(isForAnotherUser);
}
