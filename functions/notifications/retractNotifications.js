import { DAY_MS } from '../../domain/days.js';
import { db, stamp } from '../core/database.js';

const RETENTION_MS = 90 * DAY_MS;
const EXPIRY_BATCH_SIZE = 500;

function queryLiveNotifications() {
  return db.collection('notifications').where('deletedAt', '==', null);
}

// The text is erased because the recipient can still read the tombstone.
async function softDeleteAll(query, now) {
  const { docs } = await query.select().get();
  const tombstone = stamp({ title: '', body: '', deletedAt: now });
  await Promise.all(docs.map(({ ref }) => ref.update(tombstone)));
}

/** Removes from every device the notifications whose fields equal those of `filters`. */
export async function retractNotifications(filters) {
  const query = Object.entries(filters).reduce(
    (filtered, [field, value]) => filtered.where(field, '==', value),
    queryLiveNotifications()
  );
  await softDeleteAll(query, Date.now());
}

export async function expireNotifications(now) {
  const query = queryLiveNotifications().where('createdAt', '<', now - RETENTION_MS);
  await softDeleteAll(query.limit(EXPIRY_BATCH_SIZE), now);
}
