import { clock } from '../services/clock';
import { getDeviceCalendarSettings } from '../services/deviceCalendarSettings';
import { clearFileCache } from '../services/fileCache';
import { createServiceError } from '../services/firebase/errors';
import { createId } from '../services/ids';
import { keyValueStore } from '../services/keyValueStore';
import { createReloadBackup } from '../services/reloadBackup';
import { openTabChannel } from '../services/tabChannel';
import { createUploadStorage } from '../services/uploadStorage';
import { waitForPaint } from '../services/waitForPaint';
import { createSession } from './createSession';
import { openEngine } from './openEngine';
import { waitUntilSent } from './waitUntilSent';
import { withUploads } from './withUploads';

/** A session on this device's storage and on the Firebase project that `config` names. */
export function createAppSession(config, { fileStore } = {}) {
  let backendRequest;
  let backend;

  // The SDK loads after the stored copy is on screen, so that starting never waits for it.
  async function loadBackend() {
    backendRequest ??= waitForPaint()
      .then(() => import('../services/firebase/backend'))
      .then(({ createBackend }) => createBackend(config));
    try {
      backend = await backendRequest;
      return backend;
    } catch (error) {
      backendRequest = undefined;
      throw createServiceError({ code: 'unavailable', message: error.message });
    }
  }

  // An engine calls `openAccount` first, so the other methods find the backend loaded.
  const createRemote = ({ userId, displayName }) => ({
    openAccount: async () =>
      (await loadBackend()).openAccount(userId, { displayName, ...getDeviceCalendarSettings() }),
    listen: (query, handlers) => backend.listen(query, handlers),
    fetchPage: (query, pageToken) => backend.fetchPage(query, pageToken),
    sendChanges: (changes, context) => backend.sendChanges(changes, context),
  });

  async function callOperation(name, input) {
    const { engine } = session.store.getState();
    if (engine) await waitUntilSent(engine.status);
    return (await loadBackend()).callOperation(name, input);
  }

  async function openAccountEngine(account) {
    const tabs = openTabChannel(account.userId);
    const remote = createRemote(account);
    const engine = await openEngine(account.userId, {
      keyValueStore,
      tabs,
      remote,
      clock,
      createId,
      reloadBackup: createReloadBackup(account.userId),
    });
    const storage = createUploadStorage(account.userId);
    return withUploads(engine, { storage, fileStore, callOperation, clearFileCache });
  }

  const session = createSession({ keyValueStore, clock, loadBackend, openAccountEngine });

  return {
    ...session,
    loadBackend,
    callOperation,
  };
}
