import { createStore } from 'zustand/vanilla';

import { compareByCreation } from '../../domain/compareByCreation';

/**
 * Sends queued files one at a time: reserve quota, upload, confirm. Each step is idempotent on the
 * upload's id, so a restart or a second tab repeats work but stores no duplicate.
 *
 * `store` holds `uploads`, each with a `state` of 'waiting', 'uploading' or 'failed'.
 * `drain()` sends the waiting ones for as long as `canSend()` is true.
 */
export function createUploadQueue({ storage, fileStore, callOperation, canSend }) {
  const store = createStore(() => ({ uploads: [] }));
  let activeTransfer = null;
  let isRunning = false;

  const getUploads = () => store.getState().uploads;
  const findUpload = (id) => getUploads().find((upload) => upload.id === id);
  const setUploads = (uploads) => store.setState({ uploads });

  function patchUpload(id, fields) {
    setUploads(
      getUploads().map((upload) => (upload.id === id ? { ...upload, ...fields } : upload))
    );
  }

  async function saveState(id, state, reason = null) {
    patchUpload(id, { state, reason, progress: 0 });
    await storage.update(findUpload(id));
  }

  async function discard(id) {
    if (activeTransfer?.id === id) activeTransfer.controller.abort();
    setUploads(getUploads().filter((upload) => upload.id !== id));
    await storage.remove(id);
  }

  async function sendUpload({ id: attachmentId, taskId, fileName, mimeType, sizeBytes }, signal) {
    const request = { attachmentId, taskId, fileName, mimeType, sizeBytes };
    const { storageKey: key, uploadUrl } = await callOperation('attachments.reserve', request);
    if (!uploadUrl) return;
    const reportProgress = (progress) => patchUpload(attachmentId, { progress });
    await storage.withContentUri(attachmentId, (uri) =>
      fileStore.upload({ key, uploadUrl, uri, mimeType, sizeBytes }, reportProgress, signal)
    );
    await callOperation('attachments.confirm', { attachmentId });
  }

  // If this call is lost too, the server frees the space when the reservation expires.
  const releaseReservation = (operation, attachmentId) =>
    callOperation(operation, { attachmentId }).catch(() => {});

  /** Returns false if the upload has to wait for a connection. */
  async function processUpload(upload, signal) {
    const { id } = upload;
    patchUpload(id, { state: 'uploading', progress: 0 });
    const [{ reason: error }] = await Promise.allSettled([sendUpload(upload, signal)]);

    if (!findUpload(id)) {
      await releaseReservation('attachments.remove', id);
    } else if (!error) {
      await discard(id);
    } else if (!isRunning || !canSend() || error.reason === 'network') {
      patchUpload(id, { state: 'waiting' });
      return false;
    } else {
      await saveState(id, 'failed', error.reason);
      await releaseReservation('attachments.fail', id);
    }
    return true;
  }

  async function drain() {
    const upload = getUploads().find(({ state }) => state === 'waiting');
    if (!upload || activeTransfer || !isRunning || !canSend()) return;
    activeTransfer = { id: upload.id, controller: new AbortController() };
    const canContinue = await processUpload(upload, activeTransfer.controller.signal).finally(
      () => {
        activeTransfer = null;
      }
    );
    if (canContinue) await drain();
  }

  return {
    store,
    drain,
    discard,

    async start() {
      isRunning = true;
      const records = (await storage.list()).filter((record) => !findUpload(record.id));
      setUploads([...records, ...getUploads()].sort(compareByCreation));
    },

    stop() {
      isRunning = false;
      activeTransfer?.controller.abort();
    },

    /** Resolves once the bytes at `uri` are on the device's storage. */
    async enqueue(fields, uri) {
      const record = { ...fields, state: 'waiting', reason: null, progress: 0 };
      await storage.add(record, uri);
      setUploads([...getUploads(), record]);
    },

    retry: (id) => saveState(id, 'waiting').then(drain),

    discardProject(projectId) {
      const projectUploads = getUploads().filter((upload) => upload.projectId === projectId);
      return Promise.all(projectUploads.map(({ id }) => discard(id)));
    },
  };
}
