import { RETENTION_MS } from '../../domain/limits.js';
import { removeAttachments } from '../attachments/removeAttachments.js';
import { db, deleteAndRetire } from '../core/database.js';
import { deleteMatches } from '../core/deleteMatches.js';

// The sweep runs each minute, so a backlog larger than this drains over several runs.
const PURGE_BATCH_SIZE = 300;

async function findExpired(query, field, cutoff) {
  const snapshot = await query.where(field, '<', cutoff).limit(PURGE_BATCH_SIZE).select().get();
  return snapshot.docs.map(({ ref }) => ref);
}

async function deleteExpired(query, field, cutoff) {
  const references = await findExpired(query, field, cutoff);
  await Promise.all(references.map((reference) => reference.delete()));
}

export async function purgeTask(reference, context) {
  const queryByTask = (name) => db.collection(name).where('taskId', '==', reference.id);
  await removeAttachments(queryByTask('attachments'), context);
  await deleteMatches(queryByTask('reminderChecks'));
  // The task is deleted last, so that an interrupted purge finds it again.
  for (const collection of await reference.listCollections()) await db.recursiveDelete(collection);
  await deleteAndRetire(reference);
}

export function createRetentionFeature({ fileStore }) {
  return {
    jobs: {
      async purgeTasks(now) {
        const tasks = await findExpired(db.collection('tasks'), 'deletedAt', now - RETENTION_MS);
        for (const reference of tasks) await purgeTask(reference, { now, fileStore });
      },

      async purgeDeletedRows(now) {
        const cutoff = now - RETENTION_MS;
        await deleteExpired(db.collectionGroup('comments'), 'deletedAt', cutoff);
        for (const name of ['notifications', 'savedFilters']) {
          await deleteExpired(db.collection(name), 'deletedAt', cutoff);
        }
      },

      purgeRateLimits: (now) => deleteExpired(db.collection('rateLimits'), 'expiresAt', now),
    },
  };
}
