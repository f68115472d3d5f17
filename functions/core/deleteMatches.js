import { db } from './database.js';

const BATCH_SIZE = 400;

/** Deletes every result of `query`, without their subcollections. */
export async function deleteMatches(query) {
  for (;;) {
    const { docs } = await query.select().limit(BATCH_SIZE).get();
    if (docs.length === 0) return;
    const batch = db.batch();
    docs.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
  }
}
