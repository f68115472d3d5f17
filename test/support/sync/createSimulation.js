import { openEngine } from '../../../src/sync/openEngine.js';
import { createMemoryRemote } from './memoryRemote.js';
import { createMemoryServer } from './memoryServer.js';
import { createMemoryStore } from './memoryStore.js';
import { createTabGroup } from './memoryTabs.js';
import { createScheduler } from './scheduler.js';

const MAX_LOCAL_LATENCY_MS = 6;
// Longer than the longest retry delay plus a late delivery, several times over.
const SETTLE_DURATION_MS = 120_000;

/** A running tab. Once it is killed, none of its scheduled callbacks run. */
function createTabProcess(scheduler) {
  let isKilled = false;
  return {
    kill: () => (isKilled = true),
    schedule: (callback, delay) => scheduler.schedule(() => isKilled || callback(), delay),
  };
}

/**
 * The real sync engine on simulated devices, with a server that has the users 'ana' and 'ben',
 * and the projects 'alpha' and 'beta', which Ana owns and Ben edits.
 */
export function createSimulation(seed = 1) {
  const scheduler = createScheduler(seed);
  const server = createMemoryServer(scheduler.getNow);
  const getLocalLatency = () => scheduler.getRandomInteger(MAX_LOCAL_LATENCY_MS);
  let idCount = 0;
  const createId = () => `id${++idCount}`;

  ['ana', 'ben'].forEach(server.addUser);
  for (const projectId of ['alpha', 'beta']) {
    server.addProject(projectId, 'ana');
    server.setRole(projectId, 'ben', 'editor');
  }

  function addDevice(defaultUserId) {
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
        remote: createMemoryRemote({ server, scheduler, tabProcess, network, userId }),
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

  return {
    scheduler,
    server,
    createId,
    addDevice,
    settle: () => scheduler.advance(SETTLE_DURATION_MS),
  };
}
