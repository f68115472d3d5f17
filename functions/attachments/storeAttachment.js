import { confirmUpload, failUpload, reserveUpload } from './uploads.js';

/**
 * Attaches `bytes` that the server holds, with the checks that `userId`'s own upload would get.
 * Repeating a call with the same `attachmentId` stores nothing more.
 */
export async function storeAttachment({ bytes, ...request }, context) {
  const attachment = await reserveUpload({ ...request, sizeBytes: bytes.length }, context);
  if (!attachment.reservedUntil) return attachment;
  try {
    await context.fileStore.put(attachment.storageKey, bytes);
  } catch (error) {
    await failUpload(attachment.id, context);
    throw error;
  }
  return confirmUpload(attachment, context);
}
