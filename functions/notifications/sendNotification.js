import { isNotificationEnabled } from '../../domain/notifications/preferences.js';
import { createIfAbsent } from '../core/createIfAbsent.js';
import { readRow, stampFields } from '../core/database.js';
import { pushNotification } from './pushSender.js';

/**
 * Stores and pushes a notification, at most once per `id`. Returns false if it already exists or
 * the recipient has disabled it. `push` is undefined in a deployment without a push service.
 */
export async function sendNotification(push, { id, ...content }, now) {
  const user = await readRow(`users/${content.userId}`);
  if (!user || !isNotificationEnabled(user, content)) return false;

  const fields = { taskId: null, projectId: null, ...content, createdAt: now };
  const isCreated = await createIfAbsent(
    `notifications/${id}`,
    stampFields({ ...fields, readAt: null, deletedAt: null, version: 1 })
  );
  if (isCreated && push) await pushNotification(push, { id, ...fields });
  return isCreated;
}
