import { getRole } from '../../domain/access.js';
import { listCommentEvents } from '../../domain/notifications/events.js';
import { describeTaskEvent } from '../../domain/notifications/messages.js';
import { isLive } from '../../domain/tasks/states.js';
import { db, readRow, readRows } from '../core/database.js';
import { hashSecret } from '../core/secrets.js';
import { retractFromNonMembers, retractNotifications } from './retractNotifications.js';
import { sendNotification } from './sendNotification.js';

async function buildNotification(event, task, project) {
  const timeZone = project.members[event.userId].timezone;
  const { region, uses24HourClock } = (await readRow(`users/${event.userId}`)) ?? {};
  return {
    // Hashing bounds the length of an id that concatenates several other ids.
    id: hashSecret(event.id),
    userId: event.userId,
    type: event.type,
    taskId: task.id,
    projectId: project.id,
    commentId: event.comment?.id ?? null,
    ...describeTaskEvent(event, { task, project, timeZone, region, uses24HourClock }),
  };
}

/** Sends `events` to those recipients who are members of the task's project, unless archived. */
export async function sendTaskEvents(push, events, task, now) {
  if (events.length === 0) return;
  const project = await readRow(`projects/${task.projectId}`);
  if (!project || project.archived) return;

  await Promise.all(
    events
      .filter((event) => getRole(project, event.userId))
      .map(async (event) =>
        sendNotification(push, await buildNotification(event, task, project), now)
      )
  );
  // The trigger of a concurrent member removal can have run before these notifications existed.
  const recipientIds = events.map(({ userId }) => userId);
  await retractFromNonMembers(project.id, recipientIds);
}

async function sendCommentEvents(push, { taskId, commentId }, now) {
  const [task, thread] = await Promise.all([
    readRow(`tasks/${taskId}`),
    readRows(db.collection(`tasks/${taskId}/comments`).where('deletedAt', '==', null)),
  ]);
  // The stored comment is used because it can be edited or deleted before this trigger runs.
  const comment = thread.find(({ id }) => id === commentId);
  if (!task || !isLive(task) || !comment) return;

  const commenterIds = thread
    .filter(({ createdAt }) => createdAt <= comment.createdAt)
    .map(({ authorId }) => authorId);
  await sendTaskEvents(push, listCommentEvents(comment, task, commenterIds), task, now);
}

export async function handleCommentWritten(push, { before, after }, now) {
  if (!after) return;
  const commentKey = { taskId: after.taskId, commentId: after.id };
  if (after.deletedAt !== null) {
    await retractNotifications(commentKey);
  } else if (!before && !after.importId) {
    await sendCommentEvents(push, commentKey, now);
    // The trigger of a concurrent deletion can have run before these notifications existed.
    const comment = await readRow(`tasks/${after.taskId}/comments/${after.id}`);
    if (!comment || !isLive(comment)) await retractNotifications(commentKey);
  }
}
