import { getRole } from './access.js';
import { Refusal } from './errors.js';
import { MAX_FILE_BYTES } from './limits.js';
import { getPlanLimits } from './plans.js';
import { toSingleLine, truncateText } from './text/plainText.js';

const MAX_FILE_NAME_LENGTH = 200;
const FILE_EXTENSION = /\.\w{1,10}$/;
const MIME_TYPE = /^[\w.+-]{1,100}\/[\w.+-]{1,100}$/;
// SVG is absent because it can contain scripts.
const IMAGE_TYPES = ['image/png', 'image/jpeg', 'image/gif', 'image/webp'];

export const isPreviewableImage = (mimeType) => IMAGE_TYPES.includes(mimeType);

export function isSafeToDisplay(mimeType) {
  return isPreviewableImage(mimeType) || mimeType === 'application/pdf';
}

/** Returns a one-line name that keeps its extension, and a type that is safe in an HTTP header. */
export function normalizeFileDetails({ fileName, mimeType }) {
  const name = toSingleLine(fileName) || 'file';
  const extension = FILE_EXTENSION.exec(name)?.[0] ?? '';
  const baseName = name.replace(FILE_EXTENSION, '');
  return {
    fileName: truncateText(baseName, MAX_FILE_NAME_LENGTH - extension.length) + extension,
    mimeType: MIME_TYPE.test(mimeType) ? mimeType.toLowerCase() : 'application/octet-stream',
  };
}

export function assertFileSize(sizeBytes) {
  if (sizeBytes > MAX_FILE_BYTES) throw new Refusal('resource-exhausted', 'file_too_large');
}

export function hasStorageFor(team, sizeBytes, now) {
  return team.storageUsedBytes + sizeBytes <= getPlanLimits(team, now).storageBytes;
}

/** The bytes that `attachment` counts against its team's quota. */
export function getChargedBytes(attachment) {
  const isCharged = attachment && !attachment.deletedAt && attachment.state !== 'failed';
  return isCharged ? attachment.sizeBytes : 0;
}

/** Among a project's editors, only its owner and the uploader can remove a file. */
export function canRemoveAttachment(attachment, project, userId) {
  return attachment.uploadedBy === userId || getRole(project, userId) === 'owner';
}
