import { createSimulation } from '../support/sync/createSimulation.js';
import { WEIGHTED_ACTIONS } from './actions.js';
import { findDivergedRows, findLeakedRows, findLostEdits, findRepeatedEdits } from './checks.js';

const STEP_COUNT = 60;
const STEP_DURATIONS_MS = [0, 2, 5, 10, 40, 100, 400, 3000];

function createLog(devices) {
  const savedEdits = [];

  /** An edit counts from the moment that the screen would say "Saved". */
  function recordEdit(edit) {
    const unsubscribe = edit.tab.status.subscribe(({ unsavedCount }) => {
      if (unsavedCount > 0) return;
      savedEdits.push(edit);
      unsubscribe();
    });
  }
  return { devices, savedEdits, movedTaskIds: [], recordEdit };
}

/** Three devices of two users: two phones, and a browser with two tabs. */
async function openDevices(simulation) {
  const devices = ['ana', 'ben', 'ben'].map(simulation.addDevice);
  for (const device of devices) {
    device.network.pageSize = 3;
    device.tabs = [await device.openTab()];
  }
  const browser = devices.at(-1);
  browser.disk.isAtomic = true;
  browser.tabs.push(await browser.openTab());
  return devices;
}

/** Runs one random scenario, ends its faults, and returns the violations by kind. */
export async function runScenario(seed) {
  const simulation = createSimulation(seed);
  const { scheduler, server } = simulation;
  const devices = await openDevices(simulation);
  const log = createLog(devices);
  await scheduler.advance(300);

  for (let step = 0; step < STEP_COUNT; step++) {
    const device = scheduler.pickRandom(devices);
    const runAction = scheduler.pickRandom(WEIGHTED_ACTIONS);
    await runAction({ simulation, device, tab: scheduler.pickRandom(device.tabs), log });
    await scheduler.advance(scheduler.pickRandom(STEP_DURATIONS_MS));
  }

  for (const { network, disk, tabs } of devices) {
    Object.assign(network, { isOnline: true, nextFault: null });
    disk.capacity = undefined;
    tabs.filter((tab) => tab.status.getState().hasStorageError).forEach((tab) => tab.retry());
  }
  await simulation.settle();

  return {
    editCount: log.savedEdits.length,
    diverged: findDivergedRows(server, log),
    lost: findLostEdits(server, log),
    repeated: findRepeatedEdits(server, log),
    leaked: findLeakedRows(server, log),
  };
}
