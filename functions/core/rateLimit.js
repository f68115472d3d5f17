import { Refusal } from '../../domain/errors.js';
import { db } from './database.js';
import { hashSecret } from './secrets.js';

/** Counts one request for `key`, and refuses it past `limit` requests in `windowMs`. */
export async function enforceRateLimit(key, { limit, windowMs, now }) {
  // Keys contain mail and IP addresses, so only their hash is stored.
  const reference = db.doc(`rateLimits/${hashSecret(key)}`);
  await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const counter = stored?.expiresAt > now ? stored : { count: 0, expiresAt: now + windowMs };
    if (counter.count >= limit) {
      const retryAfterMs = counter.expiresAt - now;
      throw new Refusal('resource-exhausted', 'too_many_requests', { retryAfterMs });
    }
    transaction.set(reference, { ...counter, count: counter.count + 1 });
  });
}
