import {
  clearSharedPayloads,
  getResolvedSharedPayloadsAsync,
  getSharedPayloads,
} from 'expo-sharing';

import { measureFile } from './deviceFiles';

/** Android gives a file of any text/* type, such as CSV, the shareType 'text' and its URI as value. */
function isText({ shareType, value }) {
  return shareType === 'url' || (shareType === 'text' && !value.startsWith('content://'));
}

async function toFile({ contentUri, originalName, contentMimeType }) {
  return {
    uri: contentUri,
    name: originalName ?? '',
    mimeType: contentMimeType,
    sizeBytes: await measureFile(contentUri),
  };
}

/** What another app shared, as `{ text, files }`. */
export async function readIncomingShare() {
  const payloads = getSharedPayloads();
  const text = payloads
    .filter(isText)
    .map(({ value }) => value)
    .join('\n');
  // Resolving fetches shared URLs, so it runs only when there are files to copy.
  const resolved = payloads.every(isText) ? [] : await getResolvedSharedPayloadsAsync();
  const files = await Promise.all(resolved.filter((payload) => !isText(payload)).map(toFile));
  return { text, files };
}

/** Also deletes the shared files' copies. */
export function clearIncomingShare() {
  clearSharedPayloads();
}
