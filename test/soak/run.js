import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { Worker } from 'node:worker_threads';

import { build } from 'esbuild';

import { runMain } from '../../dev/launcher/lifecycle.js';
import { SetupError } from '../../dev/launcher/setupError.js';
import { ROOT_DIRECTORY } from '../../dev/paths.js';
import { ensureBackend } from '../support/stack.js';

const OPTIONS = {
  count: { type: 'string', default: '10000' },
  'emulator-count': { type: 'string', default: '5' },
  'first-seed': { type: 'string', default: '1' },
};
const WORKER_PATH = path.join(ROOT_DIRECTORY, 'test/.output/soak/worker.mjs');
const PROGRESS_INTERVAL = 1000;

function readOptions() {
  const entries = Object.entries(parseArgs({ options: OPTIONS }).values).map(([name, value]) => {
    if (!/^\d+$/.test(value)) throw new SetupError(`--${name} takes a whole number, not ${value}`);
    return [name, Number(value)];
  });
  return Object.fromEntries(entries);
}

// Node cannot load src/ itself, because its imports have no file extension.
// The browser platform selects the Firestore SDK's WebChannel transport, which the app uses on
// every device. The SDK's Node build uses gRPC, where the emulator corrupts a stream that carries
// several messages at once, and the stream's listeners then stall with no error.
function bundleWorker() {
  return build({
    entryPoints: [path.join(ROOT_DIRECTORY, 'test/soak/worker.js')],
    outfile: WORKER_PATH,
    bundle: true,
    external: ['node:*', 'firebase-admin', 'xhr2'],
    platform: 'browser',
    format: 'esm',
  });
}

const listViolations = ({ violations }) => Object.values(violations).flat();

/** Runs `count` seeds in `mode`, printing each violation as it is found. Returns the outcomes. */
async function runSeeds(mode, { count, firstSeed, threadCount }) {
  const outcomes = [];

  function recordOutcome(outcome) {
    outcomes.push(outcome);
    listViolations(outcome).forEach((text) => console.log(`${mode} seed ${outcome.seed}: ${text}`));
    if (outcomes.length % PROGRESS_INTERVAL === 0 || outcomes.length === count) {
      const editCount = outcomes.reduce((sum, each) => sum + each.editCount, 0);
      console.log(`${outcomes.length} of ${count} ${mode} runs, ${editCount} saved edits`);
    }
  }

  function runThread(seeds) {
    const worker = new Worker(WORKER_PATH, { workerData: { mode, seeds } });
    return once(worker.on('message', recordOutcome), 'exit');
  }

  const seeds = Array.from({ length: count }, (_, index) => firstSeed + index);
  const threads = Array.from({ length: threadCount }, (_, threadIndex) =>
    runThread(seeds.filter((seed) => seed % threadCount === threadIndex))
  );
  await Promise.all(threads);
  // A thread whose scenario deadlocks exits with no error.
  const finishedSeeds = new Set(outcomes.map(({ seed }) => seed));
  for (const seed of seeds.filter((each) => !finishedSeeds.has(each))) {
    recordOutcome({ seed, editCount: 0, violations: { unfinished: ['the run did not finish'] } });
  }
  return outcomes;
}

runMain(async () => {
  const { count, 'emulator-count': emulatorCount, 'first-seed': firstSeed } = readOptions();
  const threadCount = availableParallelism();
  await bundleWorker();

  const outcomes = await runSeeds('simulated', { count, firstSeed, threadCount });
  if (emulatorCount > 0) {
    await ensureBackend();
    // The emulator reruns every listener's query on each write, so parallel runs are no quicker.
    outcomes.push(
      ...(await runSeeds('emulator', { count: emulatorCount, firstSeed, threadCount: 1 }))
    );
  }

  // A run counts as lost for a violation of any kind. The line follows the emulators' shutdown.
  const lostCount = outcomes.filter((outcome) => listViolations(outcome).length > 0).length;
  process.on('exit', () => console.log(`${outcomes.length} runs, ${lostCount} lost`));
  return lostCount > 0 ? 1 : 0;
});
