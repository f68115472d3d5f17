import { RETENTION_MS } from '../../domain/limits.js';
import { db } from '../core/database.js';
import { purgeMatches } from '../core/deleteMatches.js';
import { forEachDocument } from '../core/forEachDocument.js';
import { purgeTask } from './purgeTask.js';

// Purging a task takes several requests. A larger backlog is left to the next sweeps.
const TASK_PURGE_LIMIT = { maxPageCount: 10 };

function queryExpiredTombstones(source, now) {
  return source.where('deletedAt', '<', now - RETENTION_MS).orderBy('deletedAt');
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
