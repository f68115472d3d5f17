import { randomUUID } from 'node:crypto';

const BYTES = Buffer.from([0, 255, 10, 13, 128]);
const DETAILS = { fileName: 'Résumé.bin', mimeType: 'application/octet-stream' };

/**
 * The tests that any pair of file store halves must pass.
 * `getSubject()` returns `{ deviceStore, serverStore, createUri(bytes), readUri(uri) }`.
 */
export function describeFileStoreContract(getSubject) {
  let key;
  let deviceStore;
  let serverStore;

  beforeEach(() => {
    key = randomUUID();
    ({ deviceStore, serverStore } = getSubject());
  });

  async function uploadBytes({ sizeBytes = BYTES.length, lifetimeMs = 60_000, onProgress } = {}) {
    const expiresAt = Date.now() + lifetimeMs;
    const uploadUrl = await serverStore.getUploadUrl(key, { sizeBytes, expiresAt });
    const uri = await getSubject().createUri(BYTES);
    const file = { key, uploadUrl, uri, sizeBytes, mimeType: DETAILS.mimeType };
    await deviceStore.upload(file, onProgress ?? (() => {}));
  }

  async function downloadFile({ lifetimeMs = 60_000, ...details } = {}) {
    const expiresAt = Date.now() + lifetimeMs;
    return fetch(await serverStore.getDownloadUrl(key, { ...DETAILS, ...details, expiresAt }));
  }

  describe('server half', () => {
    test('measures a stored file', async () => {
      await serverStore.put(key, BYTES);
      expect(await serverStore.measure(key)).toBe(BYTES.length);
    });

    test('measures a removed file as null', async () => {
      await serverStore.put(key, BYTES);
      await serverStore.remove(key);
      expect(await serverStore.measure(key)).toBeNull();
    });

    test('removes an absent file without an error', async () => {
      await expect(serverStore.remove(key)).resolves.toBeUndefined();
    });

    test('refuses an expired download URL', async () => {
      await serverStore.put(key, BYTES);
      expect((await downloadFile({ lifetimeMs: -1000 })).ok).toBe(false);
    });

    test('serves HTML as a download', async () => {
      await serverStore.put(key, BYTES);
      const response = await downloadFile({ mimeType: 'text/html' });
      expect(response.headers.get('Content-Disposition')).toMatch(/^attachment/);
    });
  });

  describe('device half', () => {
    test('uploads bytes that the server then serves', async () => {
      await uploadBytes();
      const response = await downloadFile();
      expect(Buffer.from(await response.arrayBuffer())).toEqual(BYTES);
    });

    test('reports progress up to 1', async () => {
      const onProgress = jest.fn();
      await uploadBytes({ onProgress });
      expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test.each([
      ['more bytes than were reserved', { sizeBytes: 1 }],
      ['an expired upload URL', { lifetimeMs: -1000 }],
    ])('rejects %s and stores nothing', async (_name, options) => {
      await expect(uploadBytes(options)).rejects.toThrow();
      expect(await serverStore.measure(key)).toBeNull();
    });

    test('keeps a copy of an uploaded file', async () => {
      await uploadBytes();
      expect(await getSubject().readUri(await deviceStore.getUrl(key))).toEqual(BYTES);
    });

    test('removes only its own copy', async () => {
      await uploadBytes();
      await deviceStore.remove(key);
      expect(await deviceStore.getUrl(key)).toBeNull();
      expect(await serverStore.measure(key)).toBe(BYTES.length);
    });
  });
}
