import { RETENTION_MS } from '../../domain/limits.js';
import { db } from '../core/database.js';
import { forEachDocument } from '../core/forEachDocument.js';
import { createAttachmentOperations } from './operations.js';
import { failUpload } from './uploads.js';

function queryBefore(field, cutoff) {
  return db.collection('attachments').where(field, '<', cutoff).orderBy(field);
}

export function createAttachmentsFeature({ fileStore }) {
  return {
    operations: createAttachmentOperations(fileStore),

    jobs: {
      failAbandonedUploads: (now) =>
        forEachDocument(queryBefore('reservedUntil', now), ({ id }) =>
          failUpload(id, { now, fileStore })
        ),

      // Deleting the bytes again covers an interrupted removal and a transfer that outlived it.
      purgeAttachments: (now) =>
        forEachDocument(queryBefore('deletedAt', now - RETENTION_MS), async (snapshot) => {
          await fileStore?.remove(snapshot.get('storageKey'));
          await snapshot.ref.delete();
        }),
    },
  };
}
