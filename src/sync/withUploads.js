import { isLive } from '../../domain/tasks/states';
import { createUploadQueue } from './uploadQueue';

const RETRY_INTERVAL_MS = 15_000;

/** Returns `engine` with an `uploads` queue that follows its connection and its lifetime. */
export function withUploads(engine, { storage, fileStore, callOperation, clearFileCache }) {
  function canSend() {
    const { isOnline, isCurrent } = engine.status.getState();
    return Boolean(fileStore) && isOnline && isCurrent;
  }

  const uploads = createUploadQueue({ storage, fileStore, callOperation, canSend });

  function removeUnreachableFiles(entity, updates) {
    if (entity !== 'attachment' && entity !== 'project') return;
    for (const { before, after } of updates) {
      if (!before || (after && isLive(after))) continue;
      if (entity === 'attachment') {
        fileStore?.remove(before.storageKey);
      } else {
        uploads.discardProject(before.id);
        clearFileCache();
      }
    }
  }

  const retryTimer = setInterval(uploads.drain, RETRY_INTERVAL_MS);
  const unsubscribers = [
    engine.status.subscribe(uploads.drain),
    engine.view.subscribe(removeUnreachableFiles),
  ];
  uploads.start().then(uploads.drain);

  function stopUploads() {
    clearInterval(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    uploads.stop();
  }

  return {
    ...engine,
    uploads,

    close() {
      stopUploads();
      return engine.close();
    },

    async erase() {
      stopUploads();
      const storageKeys = engine.getRows('attachment').map((row) => row.storageKey);
      await engine.erase();
      clearFileCache();
      await Promise.all([storage.clear(), ...storageKeys.map((key) => fileStore?.remove(key))]);
    },
  };
}
