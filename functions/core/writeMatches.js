import { db } from './database.js';

export const BATCH_SIZE = 250;

// A sweep's jobs run concurrently, and each purge has one batch in flight. This limit ends a purge
// in about the minute before the next sweep, so that a backlog cannot accumulate overlapping runs.
export const MAX_WRITES_PER_SWEEP = 20_000;

/**
 * Calls `addWrite(batch, reference)` for at most `maxCount` results of `query`, and commits one
 * batch at a time. The write must remove the document from the results of `query`.
 */
export async function writeMatches(query, addWrite, { maxCount = Infinity } = {}) {
  for (let writeCount = 0; writeCount < maxCount; writeCount += BATCH_SIZE) {
    const limit = Math.min(BATCH_SIZE, maxCount - writeCount);
    const { docs } = await query.select().limit(limit).get();
    if (docs.length === 0) return;
    const batch = db.batch();
    docs.forEach(({ ref }) => addWrite(batch, ref));
    await batch.commit();
    if (docs.length < limit) return;
  }
}
