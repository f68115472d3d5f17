import '../emulatorEnvironment.js';

import { rm } from 'node:fs/promises';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { getServiceUrl, LOOPBACK_HOST, PORTS } from '../addresses.js';
import { DATA_DIRECTORY } from '../paths.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/logins.js';
import { seedDemoData } from '../seed/seedDemoData.js';
import { BACKEND_SERVICES, startBackend } from './backend.js';
import { EMULATOR_LOG_PATH } from './emulators.js';
import { startDevServer } from './expo.js';
import { addCleanup, runMain } from './lifecycle.js';
import { requireFreePorts } from './ports.js';
import { SetupError } from './setupError.js';

const SWEEP_INTERVAL_MS = 60_000;

const OPTIONS = {
  lan: { type: 'boolean' },
  reset: { type: 'boolean' },
  'no-sweep': { type: 'boolean' },
};

function findLanAddress() {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!networkInterface) throw new SetupError('--lan needs a network interface with IPv4.');
  return networkInterface.address;
}

// The Functions emulator never runs scheduled functions.
async function scheduleSweep() {
  const { runSweep } = await import('../functions/server.js');
  const timer = setInterval(() => runSweep(Date.now()).catch(console.error), SWEEP_INTERVAL_MS);
  addCleanup(() => clearInterval(timer));
}

function printSummary(publicHost) {
  const logins = Object.entries(TEST_LOGINS).map(
    ([role, { email }]) => `  ${role.padEnd(13)}${email}`
  );
  console.log(`
Fourmost is running. Ctrl-C stops it and saves its data.

  App          ${getServiceUrl('app', publicHost)}
  Mail inbox   ${getServiceUrl('inbox', publicHost)}
  Push tray    ${getServiceUrl('pushRelay', publicHost)}
  Test store   ${getServiceUrl('testStore', publicHost)}
  Server log   ${EMULATOR_LOG_PATH}

Test logins, with the password ${TEST_PASSWORD}

${logins.join('\n')}
`);
}

runMain(async () => {
  const { values: options } = parseArgs({ options: OPTIONS });
  const publicHost = options.lan ? findLanAddress() : 'localhost';
  // The functions put this host in the links that they create.
  process.env.DEV_PUBLIC_HOST = publicHost;

  await requireFreePorts([{ name: 'app', ports: [PORTS.app] }, ...BACKEND_SERVICES]);
  if (options.reset) await rm(DATA_DIRECTORY, { recursive: true, force: true });

  console.log('Starting the Firebase emulators…');
  const host = options.lan ? '0.0.0.0' : LOOPBACK_HOST;
  await startBackend({ host, publicHost, isPersistent: true });
  addCleanup(() => console.log('Saving data and stopping the emulators…'));
  await seedDemoData();
  if (!options['no-sweep']) await scheduleSweep();

  const devServer = await startDevServer({ isLan: options.lan });
  printSummary(publicHost);
  return devServer.exited;
});
