import { parentPort, workerData } from 'node:worker_threads';

import XMLHttpRequest from 'xhr2';

import { runScenario } from '../simulation/runScenario.js';
import { runEmulatorScenario } from './emulatorScenario.js';

const SCENARIOS = { simulated: runScenario, emulator: runEmulatorScenario };

// The Firestore SDK sends transactions with it.
globalThis.XMLHttpRequest = XMLHttpRequest;

for (const seed of workerData.seeds) {
  const outcome = await SCENARIOS[workerData.mode](seed).catch((error) => ({
    editCount: 0,
    violations: { crashed: [error.stack] },
  }));
  parentPort.postMessage({ seed, ...outcome });
}
// Connections and the timers of killed tabs would keep the thread alive.
process.exit(0);
