import { readRows } from '../core/database.js';
import { updateAttachment } from './writeAttachment.js';

/** Frees the file's space and deletes its bytes. An anonymous tombstone tells the devices. */
export async function removeAttachment({ id, storageKey }, { now, fileStore }) {
  await updateAttachment(id, now, ({ deletedAt }) =>
    deletedAt ? null : { deletedAt: now, reservedUntil: null, fileName: '', uploadedBy: null }
  );
  await fileStore?.remove(storageKey);
}

/** Removes each result of a `query` over `attachments`. It can be run again after a failure. */
export async function removeAttachments(query, context) {
  // One at a time, because each removal writes the same team document.
  for (const attachment of await readRows(query)) await removeAttachment(attachment, context);
}
