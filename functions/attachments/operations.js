import * as z from 'zod/mini';

import { canRemoveAttachment } from '../../domain/attachments.js';
import { MINUTE_MS } from '../../domain/days.js';
import { Refusal } from '../../domain/errors.js';
import { isPro } from '../../domain/plans.js';
import { idSchema } from '../../domain/schemas.js';
import { requireProject } from '../core/access.js';
import { readRow } from '../core/database.js';
import { assertFileStore } from './fileStore.js';
import { removeAttachment } from './removeAttachments.js';
import { confirmUpload, failUpload, reserveUpload } from './uploads.js';

const DOWNLOAD_URL_LIFETIME_MS = 15 * MINUTE_MS;

const attachmentInput = z.object({ attachmentId: idSchema });
const reservationInput = z.extend(attachmentInput, {
  taskId: idSchema,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.int().check(z.nonnegative()),
});

// The task's project is authoritative: during a move, an attachment's own `projectId` lags behind.
async function readAttachment(attachmentId) {
  const attachment = await readRow(`attachments/${attachmentId}`);
  const task = attachment && (await readRow(`tasks/${attachment.taskId}`));
  if (!task) throw new Refusal('permission-denied', 'no_access');
  return { attachment, task };
}

async function requireOwnUpload(attachmentId, caller) {
  const { attachment, task } = await readAttachment(attachmentId);
  await requireProject(task.projectId, caller, { role: 'editor' });
  if (attachment.uploadedBy !== caller.userId) throw new Refusal('permission-denied', 'read_only');
  return attachment;
}

async function requireClientAccess(task, { token, now }) {
  const link = token?.clientLinkId && (await readRow(`clientLinks/${token.clientLinkId}`));
  const isShared = link?.projectId === task.projectId && link.includesDiscussion && !link.revokedAt;
  if (!isShared || task.deletedAt || !isPro(await readRow(`projects/${task.projectId}`), now)) {
    throw new Refusal('permission-denied', 'no_access');
  }
}

export function createAttachmentOperations(fileStore) {
  async function createDownloadUrl({ storageKey, fileName, mimeType, state, deletedAt }, now) {
    assertFileStore(fileStore);
    if (state !== 'ready' || deletedAt) throw new Refusal('not-found', 'file_missing');
    const expiresAt = now + DOWNLOAD_URL_LIFETIME_MS;
    return { url: await fileStore.getDownloadUrl(storageKey, { fileName, mimeType, expiresAt }) };
  }

  return {
    /** `uploadUrl` is null when there is nothing to send: the file is stored, or was removed. */
    'attachments.reserve': {
      input: reservationInput,
      async run(request, caller) {
        const attachment = await reserveUpload(request, { ...caller, fileStore });
        const { storageKey, sizeBytes, reservedUntil: expiresAt } = attachment;
        if (!expiresAt) return { storageKey, uploadUrl: null };
        const uploadUrl = await fileStore.getUploadUrl(storageKey, { sizeBytes, expiresAt });
        return { storageKey, uploadUrl };
      },
    },

    'attachments.confirm': {
      input: attachmentInput,
      async run({ attachmentId }, caller) {
        await confirmUpload(await requireOwnUpload(attachmentId, caller), { ...caller, fileStore });
      },
    },

    'attachments.fail': {
      input: attachmentInput,
      async run({ attachmentId }, caller) {
        await requireOwnUpload(attachmentId, caller);
        await failUpload(attachmentId, { ...caller, fileStore });
      },
    },

    'attachments.remove': {
      input: attachmentInput,
      async run({ attachmentId }, caller) {
        const { attachment, task } = await readAttachment(attachmentId);
        const project = await requireProject(task.projectId, caller, { role: 'editor' });
        if (!attachment.deletedAt && !canRemoveAttachment(attachment, project, caller.userId)) {
          throw new Refusal('permission-denied', 'read_only');
        }
        await removeAttachment(attachment, { ...caller, fileStore });
      },
    },

    'attachments.getUrl': {
      input: attachmentInput,
      async run({ attachmentId }, caller) {
        const { attachment, task } = await readAttachment(attachmentId);
        await requireProject(task.projectId, caller);
        return createDownloadUrl(attachment, caller.now);
      },
    },

    // Public, because a client viewer's token has a link claim and no account.
    'attachments.getClientUrl': {
      input: attachmentInput,
      isPublic: true,
      async run({ attachmentId }, caller) {
        const { attachment, task } = await readAttachment(attachmentId);
        await requireClientAccess(task, caller);
        return createDownloadUrl(attachment, caller.now);
      },
    },
  };
}
