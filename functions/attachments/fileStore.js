import { Refusal } from '../../domain/errors.js';

/**
 * The server's half of file storage, which an entry point passes as `services.fileStore`.
 * test/contracts/fileStoreContract.js holds the tests that every implementation must pass.
 *
 * @typedef {object} ServerFileStore
 * @property {(key: string, bytes: Buffer) => Promise<void>} put
 * @property {(key: string) => Promise<number | null>} measure Size in bytes, or null if absent.
 * @property {(key: string) => Promise<void>} remove Succeeds if `key` is absent.
 * @property {(key: string, options: { sizeBytes, expiresAt }) => Promise<string>} getUploadUrl
 *   A URL that accepts a PUT of exactly `sizeBytes` bytes until `expiresAt`.
 * @property {(key: string, options: { fileName, mimeType, expiresAt }) => Promise<string>} getDownloadUrl
 *   A URL that serves the file until `expiresAt`, from another origin than the app's.
 */

export function assertFileStore(fileStore) {
  if (!fileStore) throw new Refusal('failed-precondition', 'files_unavailable');
}
