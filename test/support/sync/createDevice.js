import { openEngine } from '../../../src/sync/openEngine.js';
import { createMemoryStore } from './memoryStore.js';
import { createTabGroup } from './memoryTabs.js';

const MAX_LOCAL_LATENCY_MS = 6;

/** A running tab. Once it is killed, none of its scheduled callbacks run. */
function createTabProcess(scheduler) {
  const cleanups = [];
  let isKilled = false;
  return {
    schedule: (callback, delay) => scheduler.schedule(() => isKilled || callback(), delay),
    addCleanup: (cleanup) => cleanups.push(cleanup),
    kill() {
      isKilled = true;
      cleanups.forEach((cleanup) => cleanup());
    },
  };
}

/**
 * The real sync engine on a simulated disk, clock and set of tabs.
 * `createRemote({ tabProcess, network, userId })` connects one tab to a server.
 */
export function createDevice(defaultUserId, { scheduler, createId, createRemote }) {
  const getLocalLatency = () => scheduler.getRandomInteger(MAX_LOCAL_LATENCY_MS);
  const disk = { values: new Map(), writes: [], capacity: undefined };
  const network = {
    isOnline: true,
    nextFault: null,
    pageSize: 1000,
    readCount: 0,
    sentChanges: [],
  };
  const openTabChannel = createTabGroup(getLocalLatency);
  const device = { userId: defaultUserId, disk, network, clockOffset: 0, openTab };

  /** Resolves to an engine that also has `kill()`, which stops it with no cleanup. */
  async function openTab(userId = defaultUserId) {
    const tabProcess = createTabProcess(scheduler);
    const tabs = openTabChannel(tabProcess);
    const waitForDisk = () =>
      new Promise((resolve) => tabProcess.schedule(resolve, getLocalLatency()));
    const opening = openEngine(userId, {
      tabs,
      createId,
      keyValueStore: createMemoryStore(disk, waitForDisk),
      remote: createRemote({ tabProcess, network, userId }),
      clock: {
        getWallTime: () => scheduler.getNow() + device.clockOffset,
        getMonotonicTime: scheduler.getNow,
        getJitter: scheduler.getRandom,
        setTimeout: tabProcess.schedule,
        clearTimeout: (event) => event && (event.isCancelled = true),
      },
    });
    const engine = await scheduler.runUntilSettled(opening);
    engine.retry();
    return {
      ...engine,
      kill() {
        tabProcess.kill();
        tabs.close();
      },
    };
  }

  return device;
}
