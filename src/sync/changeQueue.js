import { parseStoredJson } from './accountStorage';

const DEVICE_KEY = 'device';
const PREFIX = 'queue/';

const getKey = (change) => PREFIX + change.sequence;
const toEntry = (change) => [getKey(change), JSON.stringify(change)];

function parseEntry([key, text]) {
  const change = parseStoredJson(text);
  if (change?.payload) return change;
  // A damaged entry is listed as refused, so that the user can still copy what is left of it.
  const sequence = Number(key.slice(PREFIX.length));
  const refusal = { reason: 'invalid_input' };
  return {
    id: key,
    sequence,
    entity: 'task',
    entityId: key,
    payload: { notes: text },
    createdAt: 0,
    refusal,
  };
}

function subtractChanges(changes, excludedChanges) {
  const excludedIds = new Set(excludedChanges.map((change) => change.id));
  return changes.filter((change) => !excludedIds.has(change.id));
}

/**
 * The device's PendingChange queue, shared by its browser tabs. A change is `unsaved` until it
 * is stored with a sequence number, then `pending` until the server applies it or it is `refused`.
 * `onUpdate({ added, removed })` reports the changes that enter and leave the overlay.
 */
export function createChangeQueue({ storage, tabs, createId, freeSpace, onUpdate }) {
  let unsaved = [];
  let pending = [];
  let refused = [];
  let device = { id: null, lastSequence: 0 };
  let hasStorageError = false;

  const readDevice = async () => parseStoredJson(await storage.get(DEVICE_KEY));

  async function readStoredChanges() {
    const changes = await storage.mapEntries(PREFIX, parseEntry);
    changes.sort((a, b) => a.sequence - b.sequence);
    const storedDevice = await readDevice();
    device = {
      // A device that lost its counter takes a new id, so it cannot reuse a sequence number.
      id: storedDevice?.id ?? createId(),
      lastSequence: Math.max(storedDevice?.lastSequence ?? 0, changes.at(-1)?.sequence ?? 0),
      lastChangeId: storedDevice?.lastChangeId,
    };

    const previous = pending;
    // A write that failed midway may have stored some of them.
    unsaved = subtractChanges(unsaved, changes);
    pending = changes.filter((change) => !change.refusal);
    refused = changes.filter((change) => change.refusal);
    onUpdate({
      added: subtractChanges(pending, previous),
      removed: [...subtractChanges(previous, pending), ...refused],
    });
  }

  async function writeEntries(entries) {
    try {
      await storage.setMany(entries);
    } catch {
      await freeSpace();
      await storage.setMany(entries);
    }
  }

  async function writeUnsaved() {
    // Another tab's changes must be known first, or a later one could be sent before them.
    if (((await readDevice())?.lastSequence ?? 0) !== device.lastSequence)
      await readStoredChanges();
    if (unsaved.length === 0) return;

    const changes = unsaved;
    // Storage can lose its latest writes, as in a power cut. A reused sequence would pass for
    // applied, so sequences also keep up with the clock.
    const firstSequence = Math.max(device.lastSequence + 1, changes[0].createdAt);
    const numbering = changes.map((_, index) => ({
      deviceId: device.id,
      sequence: firstSequence + index,
    }));
    const nextDevice = {
      id: device.id,
      lastSequence: numbering.at(-1).sequence,
      lastChangeId: changes.at(-1).id,
    };
    const entries = changes.map((change, index) => toEntry({ ...change, ...numbering[index] }));
    try {
      await writeEntries([[DEVICE_KEY, JSON.stringify(nextDevice)], ...entries]);
    } catch (error) {
      // iOS can store a later entry after refusing an earlier one, which would reorder the two.
      await storage.removeMany(entries.map(([key]) => key));
      throw error;
    }

    // In place, so that the overlay sees the numbers without rendering the rows again.
    changes.forEach((change, index) => Object.assign(change, numbering[index]));
    device = nextDevice;
    unsaved = unsaved.slice(changes.length);
    pending = pending.concat(changes);
  }

  /** Runs `write` under the lock that tabs share, then tells the other tabs. */
  async function updateStored(write) {
    await tabs.runExclusive(write);
    tabs.broadcast({ type: 'queueChanged' });
  }

  /** Stores the unsaved changes. On failure they stay in memory, for the next call. */
  async function save() {
    try {
      await updateStored(writeUnsaved);
      hasStorageError = false;
    } catch {
      hasStorageError = true;
    }
    onUpdate({});
  }

  /** Records the server's `results` for the first changes of `batch`. */
  function settle(batch, results) {
    const settled = batch.slice(0, results.length);
    // `baseNotes` is the project's text, which a user who has lost access must not keep.
    const outcomes = settled.map(({ baseNotes: _baseNotes, ...change }, index) => ({
      ...change,
      refusal: results[index].refusal,
    }));
    const newlyRefused = outcomes.filter((change) => change.refusal);
    return updateStored(async () => {
      if (newlyRefused.length > 0) await writeEntries(newlyRefused.map(toEntry));
      await storage.removeMany(subtractChanges(settled, newlyRefused).map(getKey));
      pending = subtractChanges(pending, settled);
      if (newlyRefused.length > 0) refused = subtractChanges(refused, settled).concat(newlyRefused);
      onUpdate({ removed: settled });
    });
  }

  function discardRefused(changeId) {
    return updateStored(async () => {
      const discarded = refused.filter((change) => change.id === changeId);
      await storage.removeMany(discarded.map(getKey));
      refused = subtractChanges(refused, discarded);
      onUpdate({});
    });
  }

  return {
    save,
    settle,
    discardRefused,
    reload: () => tabs.runExclusive(readStoredChanges),
    getPending: () => pending,
    getUnsaved: () => unsaved,

    /** Another tab may already have sent and removed those up to the last one stored. */
    omitStored(changes) {
      const lastStoredIndex = changes.findIndex(({ id }) => id === device.lastChangeId);
      return subtractChanges(changes.slice(lastStoredIndex + 1), [...pending, ...refused]);
    },

    add(changes) {
      unsaved = unsaved.concat(changes);
      onUpdate({ added: changes });
      return save();
    },

    getStatus: () => ({
      unsavedCount: unsaved.length,
      pendingCount: unsaved.length + pending.length,
      refused,
      hasStorageError,
    }),
  };
}
