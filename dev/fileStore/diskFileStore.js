import { statSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { buildSignedUrl } from './signedUrls.js';

export const getFilePath = (directory, key) => join(directory, encodeURIComponent(key));

/** The server's half of the local file store: files in `directory`, served at `mirrorUrl`. */
export function createDiskFileStore({ directory, mirrorUrl }) {
  return {
    async put(key, bytes) {
      await mkdir(directory, { recursive: true });
      await writeFile(getFilePath(directory, key), bytes);
    },

    async measure(key) {
      return statSync(getFilePath(directory, key), { throwIfNoEntry: false })?.size ?? null;
    },

    async remove(key) {
      await rm(getFilePath(directory, key), { force: true });
    },

    async getUploadUrl(key, { sizeBytes, expiresAt }) {
      return buildSignedUrl(mirrorUrl, { method: 'PUT', key, sizeBytes, expiresAt });
    },

    async getDownloadUrl(key, { fileName, mimeType, expiresAt }) {
      return buildSignedUrl(mirrorUrl, { method: 'GET', key, fileName, mimeType, expiresAt });
    },
  };
}
