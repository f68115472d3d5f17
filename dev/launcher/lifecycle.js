import { constants } from 'node:os';

import { SetupError } from './setupError.js';

const cleanups = [];
let isShuttingDown = false;

/** Registers `cleanup` to run before the process exits. Cleanups run in reverse order. */
export function addCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function shutDown(exitCode) {
  if (isShuttingDown) return;
  isShuttingDown = true;
  while (cleanups.length > 0) {
    const cleanup = cleanups.pop();
    try {
      await cleanup();
    } catch (error) {
      console.error(error);
    }
  }
  process.exit(exitCode);
}

export function exitWithError(error) {
  // Work that a shutdown interrupts fails as a consequence, which is not worth reporting.
  if (isShuttingDown) return;
  const isSelfExplanatory =
    error instanceof SetupError || String(error.code).startsWith('ERR_PARSE_ARGS');
  console.error(isSelfExplanatory ? error.message : error);
  shutDown(1);
}

/** Runs `main`, which may return an exit code. Cleanups also run after an error or a signal. */
export function runMain(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutDown(128 + constants.signals[signal]));
  }
  process.on('uncaughtException', exitWithError);
  main().then((exitCode = 0) => shutDown(exitCode), exitWithError);
}
