import { createAccountStorage } from './accountStorage';
import { createBackoff } from './backoff';
import { createChangeQueue } from './changeQueue';
import { createConnection } from './connection';
import { createCopyStore } from './copyStore';
import { createEditor } from './editor';
import { listProjectFeeds, listUserFeeds } from './feeds';
import { createLocalValues } from './localValues';
import { createOverlay } from './overlay';
import { createSender } from './sender';
import { createServerClock } from './serverClock';
import { createServerCopy } from './serverCopy';
import { createSyncStatus } from './syncStatus';

/**
 * Opens an account's copy and queue from the device, with no network access until `retry()`.
 * Each browser tab listens for itself; only the leading tab sends the queue and stores the copy.
 */
export async function openEngine(
  userId,
  { keyValueStore, tabs, remote, clock, createId, reloadBackup }
) {
  const storage = createAccountStorage(keyValueStore, userId);
  const local = createLocalValues(storage);
  const status = createSyncStatus();
  const { addMergedIds, dismissMerge, setProjectProgress } = status.getState();
  const serverClock = createServerClock(clock);
  const copy = createServerCopy();
  const copyStore = createCopyStore(storage, copy);
  const { view, updatePending, hasPending } = createOverlay(copy, userId);
  const saveBackoff = createBackoff(clock);
  let isLeader = false;
  let isClosed = false;

  const queue = createChangeQueue({
    storage,
    tabs,
    createId,
    freeSpace: copyStore.evict,
    onUpdate(update) {
      updatePending(update);
      status.setState(queue.getStatus());
      if (status.getState().hasStorageError && !isClosed) saveBackoff.schedule(queue.save);
      else saveBackoff.reset();
      sender.drain();
    },
  });

  const sender = createSender({
    queue,
    clock,
    sendBatch,
    canSend: () => isLeader && status.getState().isCurrent,
    onFailure: () => status.setState({ isOnline: false }),
  });

  const connection = createConnection(userId, {
    remote,
    clock,
    serverClock,
    status,
    copy,
    copyStore,
    onConnected: sender.drainNow,
    onProjectProgress(projectId, rowCount) {
      // A project that this device has just created has nothing to wait for.
      const isJustCreated = rowCount === 0 && hasPending('project', projectId);
      if (!isJustCreated) setProjectProgress(projectId, rowCount);
    },
  });

  function acceptReply({ rows, mergedIds }) {
    copy.putReplyRows(rows);
    addMergedIds(mergedIds);
  }

  async function sendBatch(batch) {
    const context = { read: copy.getRow, actorId: userId, now: serverClock.getNow() };
    const { results, rows } = await remote.sendChanges(batch, context);
    if (isClosed) return;

    const mergedIds = batch
      .filter((_, index) => results[index]?.isMerged)
      .map(({ entityId }) => entityId);
    acceptReply({ rows, mergedIds });
    tabs.broadcast({ type: 'replied', rows, mergedIds });
    status.setState({ isOnline: true });
    // A change leaves the queue only once the stored copy shows it.
    await copyStore.flush();
    if (!isClosed) await queue.settle(batch, results);
  }

  function removeLostProjectData() {
    const projectFeeds = copy.getRows('project').flatMap(({ id }) => listProjectFeeds(id));
    const feeds = [...projectFeeds, ...listUserFeeds(userId)];
    copyStore.keepCursors(new Set(feeds.map((feed) => feed.key)));
    copy.removeOrphans();
  }

  function handleCopyUpdate(entity, updates) {
    const lostProjects = entity === 'project' ? updates.filter(({ after }) => !after) : [];
    if (lostProjects.length > 0) removeLostProjectData();
    lostProjects.forEach(({ id }) => local.removeProject(id));
  }

  async function becomeLeader({ isTakeover }) {
    if (isTakeover) await queue.reload();
    if (isClosed) return;
    isLeader = true;
    copyStore.startWriting({ isTakeover });
    sender.drain();
  }

  /** Stops all activity. With `isErasing`, also removes the account's data from the device. */
  async function close({ isErasing = false } = {}) {
    if (!isClosed) {
      isClosed = true;
      connection.disconnect();
      sender.stop();
      await queue.save();
      await copyStore.stopWriting();
      tabs.close();
      reloadBackup?.close();
    }
    if (isErasing) await storage.erase();
  }

  function handleTabMessage(message) {
    if (message.type === 'queueChanged') queue.reload();
    if (message.type === 'replied') acceptReply(message);
    if (message.type === 'erased') close({ isErasing: true });
  }

  // Leadership is settled first, so that a leader knows that nobody writes after it has read.
  const { isImmediate, granted } = await tabs.requestLeadership();
  await copyStore.load();
  removeLostProjectData();
  copy.subscribe(handleCopyUpdate);
  tabs.subscribe(handleTabMessage);
  await queue.reload();
  const interruptedChanges = queue.omitStored(reloadBackup?.open(queue.getUnsaved) ?? []);
  if (interruptedChanges.length > 0) await queue.add(interruptedChanges);
  granted.then(() => becomeLeader({ isTakeover: !isImmediate }));

  return {
    ...createEditor({ copy, view, createId, getNow: serverClock.getNow, enqueue: queue.add }),
    view,
    status,
    local,
    close,
    dismissMerge,
    getRow: view.getRow,
    getRows: view.getRows,
    discardRefused: queue.discardRefused,

    /** Connects afresh, and stores any edit that storage refused before. */
    retry() {
      if (isClosed) return;
      if (status.getState().hasStorageError) queue.save();
      connection.reconnect();
    },

    erase() {
      tabs.broadcast({ type: 'erased' });
      return close({ isErasing: true });
    },
  };
}
