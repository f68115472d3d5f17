import { randomUUID } from 'node:crypto';

import { assertFileSize, normalizeFileDetails } from '../../domain/attachments.js';
import { HOUR_MS } from '../../domain/days.js';
import { Refusal } from '../../domain/errors.js';
import { requireProject } from '../core/access.js';
import { db, readRow } from '../core/database.js';
import { assertFileStore } from './fileStore.js';
import { updateAttachment, writeAttachment } from './writeAttachment.js';

export const RESERVATION_TIMEOUT_MS = 2 * HOUR_MS;

/** Charges the file to the project's team and returns its attachment. A repeat charges nothing. */
export async function reserveUpload(request, { userId, now, fileStore }) {
  const { attachmentId, taskId, sizeBytes } = request;
  assertFileStore(fileStore);
  assertFileSize(sizeBytes);

  return db.runTransaction(async (transaction) => {
    const task = await readRow(`tasks/${taskId}`, transaction);
    if (!task) throw new Refusal('permission-denied', 'no_access');
    const options = { role: 'editor', transaction };
    const project = await requireProject(task.projectId, { userId, now }, options);
    if (task.deletedAt) throw new Refusal('failed-precondition', 'task_in_trash');

    const before = await readRow(`attachments/${attachmentId}`, transaction);
    if (
      before &&
      (before.taskId !== taskId || (!before.deletedAt && before.uploadedBy !== userId))
    ) {
      throw new Refusal('permission-denied', 'no_access');
    }
    if (before?.deletedAt || before?.state === 'ready') return before;

    const attachment = before ?? {
      ...normalizeFileDetails(request),
      id: attachmentId,
      taskId,
      sizeBytes,
      storageKey: randomUUID(),
      uploadedBy: userId,
      createdAt: now,
      deletedAt: null,
    };
    const after = {
      ...attachment,
      projectId: project.id,
      teamId: project.teamId,
      state: 'uploading',
      reservedUntil: now + RESERVATION_TIMEOUT_MS,
    };
    return writeAttachment(transaction, { before, after }, now);
  });
}

function endReservation(attachmentId, state, now) {
  return updateAttachment(attachmentId, now, ({ reservedUntil }) =>
    reservedUntil ? { state, reservedUntil: null } : null
  );
}

/** Marks an unfinished upload as failed, which frees its space, and deletes any bytes it left. */
export async function failUpload(attachmentId, { now, fileStore }) {
  const attachment = await endReservation(attachmentId, 'failed', now);
  if (attachment.state === 'failed' || attachment.deletedAt) {
    await fileStore?.remove(attachment.storageKey);
  }
}

/** Marks the upload as ready if the store holds exactly the reserved number of bytes. */
export async function confirmUpload({ id, storageKey, sizeBytes }, { now, fileStore }) {
  assertFileStore(fileStore);
  if ((await fileStore.measure(storageKey)) === sizeBytes) {
    const attachment = await endReservation(id, 'ready', now);
    if (attachment.state === 'ready' && !attachment.deletedAt) return attachment;
  }
  await failUpload(id, { now, fileStore });
  throw new Refusal('failed-precondition', 'upload_incomplete');
}
