import { DAY_MS } from '../../domain/days.js';
import { db, readRow, stampFields } from '../core/database.js';
import { MAX_WRITES_PER_SWEEP, writeMatches } from '../core/writeMatches.js';

const NOTIFICATION_LIFETIME_MS = 90 * DAY_MS;

function queryLiveNotifications() {
  return db.collection('notifications').where('deletedAt', '==', null);
}

// The text is erased because the recipient can still read the tombstone.
function softDeleteAll(query, now, options) {
  const tombstone = stampFields({ title: '', body: '', deletedAt: now });
  return writeMatches(query, (batch, reference) => batch.update(reference, tombstone), options);
}

/** Removes from every device the notifications whose fields equal those of `filters`. */
export async function retractNotifications(filters) {
  const query = Object.entries(filters).reduce(
    (filtered, [field, value]) => filtered.where(field, '==', value),
    queryLiveNotifications()
  );
  await softDeleteAll(query, Date.now());
}

/** Notifications quote task titles and comments, so `userIds` keep them only while members. */
export async function retractFromNonMembers(projectId, userIds) {
  if (userIds.length === 0) return;
  const project = await readRow(`projects/${projectId}`);
  await Promise.all(
    userIds
      .filter((userId) => !project?.memberIds.includes(userId))
      .map((userId) => retractNotifications({ userId, projectId }))
  );
}

export async function expireNotifications(now) {
  const query = queryLiveNotifications().where('createdAt', '<', now - NOTIFICATION_LIFETIME_MS);
  await softDeleteAll(query, now, { maxCount: MAX_WRITES_PER_SWEEP });
}
