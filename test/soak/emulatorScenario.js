import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { REAL_TIME_ACTIONS } from '../simulation/actions.js';
import { findViolations } from '../simulation/checks.js';
import { playScenario } from '../simulation/runScenario.js';
import { createComment, createProject, createTask, createUser } from '../support/fixtures.js';
import { createDevice } from '../support/sync/createDevice.js';
import { createEmulatorRemote, openEmulatorClient } from '../support/sync/emulatorRemote.js';
import { createRandom } from '../support/sync/random.js';
import { createEmulatorServer } from './emulatorServer.js';

const SETTLE_TIMEOUT_MS = 120_000;
// Longer than a late delivery, so that the first check already sees its effect.
const CHECK_INTERVAL_MS = 5000;

function createRealTimeScheduler(seed) {
  return {
    ...createRandom(seed),
    getNow: () => Date.now(),
    advance: (duration) => sleep(duration),
    runUntilSettled: (promise) => promise,

    schedule(callback, delay) {
      const event = { isCancelled: false };
      setTimeout(() => event.isCancelled || callback(), delay);
      return event;
    },
  };
}

async function createEmulatorSimulation(seed) {
  const scheduler = createRealTimeScheduler(seed);
  const [owner, editor] = await Promise.all([createUser(), createUser()]);
  const createSharedProject = async () => (await createProject(owner, { editors: [editor] })).id;
  const createId = () => randomUUID();
  const clients = [];

  function addDevice(userId) {
    // Each tab has its own SDK instance, as in the app.
    function createRemote(connection) {
      const client = openEmulatorClient(userId === owner.id ? owner : editor);
      clients.push(client);
      return createEmulatorRemote({ ...connection, client, scheduler });
    }
    return createDevice(userId, { scheduler, createId, createRemote });
  }

  return {
    scheduler,
    createId,
    addDevice,
    server: createEmulatorServer({ owner, editor }),
    ownerId: owner.id,
    editorId: editor.id,
    projectIds: [await createSharedProject(), await createSharedProject()],
    close: () => Promise.all(clients.map((client) => client.close())),
  };
}

/**
 * The emulator withholds a write that commits while a listener attaches, until the next write to
 * that collection. No device can read these documents, so they release only what was withheld.
 */
async function flushEmulatorListeners() {
  const unrelatedUser = await createUser();
  const task = await createTask(await createProject(unrelatedUser));
  await createComment(task, unrelatedUser);
}

/** Returns the violations as soon as there are none, or those that remain at the timeout. */
async function waitForConvergence(server, log) {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  for (;;) {
    await flushEmulatorListeners();
    await sleep(CHECK_INTERVAL_MS);
    await server.refresh();
    const violations = findViolations(server, log);
    if (Object.values(violations).flat().length === 0 || Date.now() > deadline) return violations;
  }
}

/** `runScenario` in real time, through the Firestore SDK, the security rules and the functions. */
export async function runEmulatorScenario(seed) {
  const simulation = await createEmulatorSimulation(seed);
  const log = await playScenario(simulation, REAL_TIME_ACTIONS);
  const violations = await waitForConvergence(simulation.server, log);

  log.devices.flatMap(({ tabs }) => tabs).forEach((tab) => tab.kill());
  await simulation.close();
  return { editCount: log.savedEdits.length, violations };
}
