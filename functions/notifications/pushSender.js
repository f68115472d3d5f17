import { logger } from 'firebase-functions/logger';

import { getBurstAlert } from '../../domain/notifications/bursts.js';
import { db, readRows } from '../core/database.js';
import { claimBurstIndex } from './claimBurstIndex.js';

/**
 * The server half of the Push interface.
 *
 * @typedef {object} PushSender
 * @property {(tokens: string[], message: { title: string, body: string, data: object })
 *   => Promise<{ invalidTokens: string[] }>} send
 *   Delivers `message` to each device. `invalidTokens` are those that will never work again.
 */

function toPushMessage({ id, userId, type, title, body, taskId, projectId }) {
  return { title, body, data: { notificationId: id, userId, type, taskId, projectId } };
}

/** Pushes `notification` to its user's devices. A failure is only logged: the list still has it. */
export async function pushNotification(push, notification) {
  const registrations = await readRows(
    db.collection('pushTokens').where('userId', '==', notification.userId)
  );
  if (registrations.length === 0) return;

  try {
    const alert = getBurstAlert(notification, await claimBurstIndex(notification));
    if (!alert) return;
    const tokens = registrations.map(({ token }) => token);
    const { invalidTokens } = await push.send(tokens, toPushMessage(alert));
    await Promise.all(
      registrations
        .filter(({ token }) => invalidTokens.includes(token))
        .map(({ id }) => db.doc(`pushTokens/${id}`).delete())
    );
  } catch (error) {
    logger.warn(`Push delivery failed for notification ${notification.id}`, error);
  }
}
