import { RETENTION_MS } from '../../domain/limits.js';
import { removeAttachments } from '../attachments/removeAttachments.js';
import { db, deleteAndRetire } from '../core/database.js';
import { deleteMatches, purgeMatches } from '../core/deleteMatches.js';
import { forEachDocument } from '../core/forEachDocument.js';

// Purging a task takes several requests. A larger backlog is left to the next sweeps.
const TASK_PURGE_LIMIT = { maxPageCount: 10 };

function queryExpiredTombstones(source, now) {
  return source.where('deletedAt', '<', now - RETENTION_MS).orderBy('deletedAt');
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
      purgeTasks: (now) =>
        forEachDocument(
          queryExpiredTombstones(db.collection('tasks'), now).select('deletedAt'),
          ({ ref }) => purgeTask(ref, { now, fileStore }),
          TASK_PURGE_LIMIT
        ),

      async purgeDeletedRows(now) {
        await purgeMatches(queryExpiredTombstones(db.collectionGroup('comments'), now));
        await purgeMatches(queryExpiredTombstones(db.collection('savedFilters'), now));
        await purgeMatches(queryExpiredTombstones(db.collection('notifications'), now));
      },

      purgeRateLimits: (now) =>
        purgeMatches(db.collection('rateLimits').where('expiresAt', '<', now)),
    },
  };
}
