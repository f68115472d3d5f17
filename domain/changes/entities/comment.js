import { assertCanEditProject, getRole } from '../../access.js';
import { Refusal } from '../../errors.js';

function keepMembers(userIds, project) {
  return userIds.filter((userId) => getRole(project, userId) !== null);
}

// The task's project is authoritative: during a move, a comment's own `projectId` lags behind.
function readProject(taskId, read) {
  const task = read('task', taskId);
  return task && read('project', task.projectId);
}

export const commentEntity = {
  listReads({ taskId }, _comment, { read }) {
    const task = read('task', taskId);
    return [{ entity: 'task', id: taskId }, task && { entity: 'project', id: task.projectId }];
  },

  canRead(comment, { read, actorId }) {
    return getRole(readProject(comment.taskId, read), actorId) !== null;
  },

  authorize({ change, before, after }, { read, actorId, now }) {
    const project = readProject(after.taskId, read);
    assertCanEditProject(project, actorId, now);

    const isModerating = change.payload.deleted && getRole(project, actorId) === 'owner';
    if (after.authorId !== actorId && !isModerating) {
      throw new Refusal('permission-denied', 'read_only');
    }
    if (before?.deletedAt && !change.payload.deleted) throw new Refusal('not-found', 'not_found');
  },

  create({ taskId, payload, createdAt }, { read, actorId, now }) {
    const project = readProject(taskId, read);
    return {
      taskId,
      projectId: project?.id ?? null,
      authorId: actorId,
      body: payload.body,
      mentionIds: keepMembers(payload.mentionIds ?? [], project),
      createdAt: Math.min(createdAt, now),
      editedAt: null,
      deletedAt: null,
    };
  },

  update(comment, { payload, createdAt }, { read, now }) {
    if (payload.deleted) return { ...comment, body: '', mentionIds: [], deletedAt: now };
    const project = readProject(comment.taskId, read);
    return {
      ...comment,
      body: payload.body,
      mentionIds: keepMembers(payload.mentionIds ?? comment.mentionIds, project),
      editedAt: Math.min(createdAt, now),
    };
  },

  isWritableBy(userId, comment) {
    return !comment || comment.authorId === userId;
  },
};
