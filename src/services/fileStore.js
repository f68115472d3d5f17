/**
 * The device's half of file storage. An entry point passes an implementation as
 * `services.fileStore`; without one, Task Detail says that files are unavailable.
 * test/contracts/fileStoreContract.js holds the tests that every implementation must pass.
 *
 * @typedef {object} FileStore
 * @property {(file: UploadFile, onProgress: (fraction: number) => void, signal?: AbortSignal) => Promise<void>} upload
 *   Sends the bytes at `file.uri` to `file.uploadUrl`. Rejects unless all of them were stored.
 * @property {(key: string) => Promise<string | null>} getUrl
 *   Returns the URL of this device's copy of `key`, or null. On null the app requests an expiring
 *   URL from the server, which checks access.
 * @property {(key: string) => Promise<void>} remove
 *   Deletes this device's copy of `key`, if any. Only the server deletes the shared copy.
 *
 * @typedef {object} UploadFile
 * @property {string} key Storage key that the server reserved.
 * @property {string} uploadUrl Expiring URL that accepts exactly `sizeBytes` bytes for `key`.
 * @property {string} uri Location of the bytes: `file:` on a phone, `blob:` in a browser.
 * @property {string} mimeType
 * @property {number} sizeBytes
 */

export {};
