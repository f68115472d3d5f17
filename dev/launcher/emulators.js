import { createWriteStream } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { LOOPBACK_HOST, PROJECT_ID } from '../addresses.js';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '../paths.js';
import { getFirebaseCommand, requireJava } from './executables.js';
import { exitWithError } from './lifecycle.js';
import { startProcess } from './processes.js';
import { SetupError } from './setupError.js';

export const EMULATOR_LOG_PATH = 'dev/.data/emulators.log';

const EMULATOR_NAMES = ['auth', 'firestore', 'functions'];

// The CLI takes the listening address from its config file only, so another host needs a copy.
async function getConfigPath(host) {
  const configPath = path.join(ROOT_DIRECTORY, 'firebase.dev.json');
  if (host === LOOPBACK_HOST) return configPath;

  const config = JSON.parse(await readFile(configPath, 'utf8'));
  for (const name of EMULATOR_NAMES) config.emulators[name].host = host;
  const lanConfigPath = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
  await writeFile(lanConfigPath, JSON.stringify(config));
  return lanConfigPath;
}

function waitUntilReady(output) {
  return new Promise((resolve, reject) => {
    createInterface({ input: output }).on('line', (line) => {
      if (line.includes('All emulators ready')) resolve();
      if (line.includes('Failed to load function definition')) {
        reject(new SetupError(`The functions failed to load. See ${EMULATOR_LOG_PATH}.`));
      }
    });
  });
}

/** With `isPersistent`, the emulators import their data at start and export it at exit. */
export async function startEmulators({ host, isPersistent }) {
  requireJava();
  const firebaseCommand = getFirebaseCommand();
  const commandLine = [
    ...firebaseCommand,
    'emulators:start',
    `--only=${EMULATOR_NAMES.join(',')}`,
    `--project=${PROJECT_ID}`,
    `--config=${await getConfigPath(host)}`,
  ];
  if (isPersistent) {
    commandLine.push(`--import=${path.join(DATA_DIRECTORY, 'emulators')}`, '--export-on-exit');
  }

  const { child, exited } = startProcess(commandLine, {
    // In its own process group the CLI receives one SIGINT. A second would cancel the export.
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      METADATA_SERVER_DETECTION: 'none',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Skips the CLI's slow check for a newer firebase-functions. npx needs the network.
      npm_config_offline: String(firebaseCommand[0] !== 'npx'),
    },
  });
  const logStream = createWriteStream(path.join(ROOT_DIRECTORY, EMULATOR_LOG_PATH));
  child.stdout.pipe(logStream, { end: false });
  child.stderr.pipe(logStream, { end: false });

  exited.then(() =>
    exitWithError(new SetupError(`The emulators exited. See ${EMULATOR_LOG_PATH}.`))
  );
  await waitUntilReady(child.stdout);
}
