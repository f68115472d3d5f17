import {
  BURST_WINDOW_MS,
  getBurstKey,
  MAX_BURST_ALERT_COUNT,
} from '../../domain/notifications/bursts.js';
import { createIfAbsent } from '../core/createIfAbsent.js';
import { hashSecret } from '../core/secrets.js';

/**
 * Returns the index of `notification` in its burst, capped at MAX_BURST_ALERT_COUNT. Each index is
 * a document, because the concurrent triggers of a bulk edit would contend for one counter.
 */
export async function claimBurstIndex(notification) {
  const burstKey = getBurstKey(notification);
  if (!burstKey) return 0;

  const expiresAt = notification.createdAt + BURST_WINDOW_MS;
  for (let index = 0; index < MAX_BURST_ALERT_COUNT; index += 1) {
    const id = hashSecret(`push:${burstKey}:${index}`);
    if (await createIfAbsent(`rateLimits/${id}`, { expiresAt })) return index;
  }
  return MAX_BURST_ALERT_COUNT;
}
