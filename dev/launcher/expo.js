import { cp } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { getServiceUrl, PORTS } from '../addresses.js';
import { ROOT_DIRECTORY } from '../paths.js';
import { shutDown } from './lifecycle.js';
import { isPortInUse } from './ports.js';
import { captureProcess, startProcess } from './processes.js';
import { SetupError } from './setupError.js';

const POLL_INTERVAL_MS = 200;

function getExpoEnvironment({ isInteractive }) {
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: isInteractive ? '0' : '1',
  };
}

/** Expo refuses a public directory outside its project, so dev/ gets a copy of the root's. */
export function copyPublicDirectory() {
  const source = path.join(ROOT_DIRECTORY, 'public');
  return cp(source, path.join(ROOT_DIRECTORY, 'dev/public'), { recursive: true });
}

// Metro bundles on the first request, during which a browser would show a blank page.
async function preloadWebBundle() {
  const appUrl = getServiceUrl('app');
  const html = await (await fetch(appUrl)).text();
  const [, bundlePath] = html.match(/<script src="([^"]+)"/);
  await (await fetch(new URL(bundlePath, appUrl))).arrayBuffer();
}

/** Serves the development entry. `exited` resolves to Expo's exit code. */
export async function startDevServer({ isLan }) {
  await copyPublicDirectory();
  const { exited } = startProcess(
    ['expo', 'start', 'dev', isLan ? '--lan' : '--localhost', '--port', String(PORTS.app)],
    {
      env: {
        ...getExpoEnvironment({ isInteractive: process.stdout.isTTY }),
        // One bundle, as in a phone release, so that every screen opens offline.
        EXPO_NO_METRO_LAZY: '1',
      },
    }
  );
  // In a terminal Expo reads Ctrl-C as a key, so this process receives no signal.
  exited.then(shutDown);

  while (!(await isPortInUse(PORTS.app))) await delay(POLL_INTERVAL_MS);
  await preloadWebBundle();
  return { exited };
}

/** Writes optimized bundles of the Expo project in `projectDirectory` to `outputDirectory`. */
export async function exportApp({ projectDirectory, platform, outputDirectory, env }) {
  const args = ['--platform', platform, '--output-dir', outputDirectory];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') args.push('--no-bytecode');

  const { exitCode, output } = await captureProcess(['expo', 'export', ...args], {
    cwd: path.join(ROOT_DIRECTORY, projectDirectory),
    env: { ...getExpoEnvironment({ isInteractive: false }), ...env },
  });
  if (exitCode !== 0) throw new SetupError(`${output}\nexpo export exited with code ${exitCode}.`);
}
