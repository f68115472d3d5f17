import { GrpcStatus } from 'firebase-admin/firestore';

import { isNotificationEnabled } from '../../domain/notifications/preferences.js';
import { db, readRow, stamp } from '../core/database.js';
import { pushNotification } from './pushSender.js';

async function createIfAbsent(path, fields) {
  try {
    await db.doc(path).create(fields);
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
    throw error;
  }
}

/**
 * Stores and pushes a notification, at most once per `id`. Returns false if it already exists or
 * the recipient has disabled it. `push` is undefined in a deployment without a push service.
 */
export async function sendNotification(push, { id, ...content }, now) {
  const user = await readRow(`users/${content.userId}`);
  if (!user || !isNotificationEnabled(user, content)) return false;

  const fields = { taskId: null, projectId: null, ...content };
  const isCreated = await createIfAbsent(
    `notifications/${id}`,
    stamp({ ...fields, readAt: null, createdAt: now, deletedAt: null, version: 1 })
  );
  if (isCreated && push) await pushNotification(push, { id, ...fields });
  return isCreated;
}
