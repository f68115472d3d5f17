import { createSimulation } from '../support/sync/createSimulation.js';
import { ALL_ACTIONS } from './actions.js';
import { findViolations } from './checks.js';

const STEP_COUNT = 60;
const STEP_DURATIONS_MS = [0, 2, 5, 10, 40, 100, 400, 3000];

function createLog(devices) {
  const attemptedEdits = [];
  const savedEdits = [];

  /** An edit counts from the moment that the screen would say "Saved". */
  function recordEdit(edit) {
    attemptedEdits.push(edit);
    const unsubscribe = edit.tab.status.subscribe(({ unsavedCount }) => {
      if (unsavedCount > 0) return;
      savedEdits.push(edit);
      unsubscribe();
    });
  }
  return { devices, attemptedEdits, savedEdits, movedTaskIds: [], recordEdit };
}

/** Three devices of two users: two phones, and a browser with two tabs. */
async function openDevices({ ownerId, editorId, addDevice }) {
  const devices = [ownerId, editorId, editorId].map(addDevice);
  for (const device of devices) {
    device.network.pageSize = 3;
    device.tabs = [await device.openTab()];
  }
  const browser = devices.at(-1);
  browser.disk.isAtomic = true;
  browser.tabs.push(await browser.openTab());
  return devices;
}

/** Runs a random sequence of `actions`, ends its faults, and returns what was done. */
export async function playScenario(simulation, actions) {
  const { scheduler } = simulation;
  const devices = await openDevices(simulation);
  const log = createLog(devices);
  await scheduler.advance(300);

  for (let step = 0; step < STEP_COUNT; step++) {
    const device = scheduler.pickRandom(devices);
    const runAction = scheduler.pickRandom(actions);
    await runAction({ simulation, device, tab: scheduler.pickRandom(device.tabs), log });
    await scheduler.advance(scheduler.pickRandom(STEP_DURATIONS_MS));
  }

  for (const { network, disk } of devices) {
    Object.assign(network, { isOnline: true, nextFault: null });
    disk.capacity = undefined;
  }
  return log;
}

/** Runs one scenario in virtual time, and returns its `violations` by kind. */
export async function runScenario(seed) {
  const simulation = createSimulation(seed);
  const log = await playScenario(simulation, ALL_ACTIONS);
  await simulation.settle();
  return { editCount: log.savedEdits.length, violations: findViolations(simulation.server, log) };
}
