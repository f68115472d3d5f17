import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { SetupError } from './setupError.js';

// Version 15 needs Java 21.
const FIREBASE_CLI_PACKAGE = 'firebase-tools@14.27.0';

const CHROMIUM_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findExecutable(name) {
  return process.env.PATH.split(path.delimiter)
    .map((directory) => path.resolve(directory, name))
    .find(existsSync);
}

export function requireJava() {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
  }
}

export function getFirebaseCommand() {
  if (findExecutable('firebase')) return ['firebase'];
  console.log(`The Firebase CLI is not on PATH. Running ${FIREBASE_CLI_PACKAGE} through npx.`);
  return ['npx', '--yes', FIREBASE_CLI_PACKAGE];
}

/** The headless shell opens a browser context in a quarter of the time, but cannot install apps. */
export function findChromium({ prefersShell = false } = {}) {
  const defaultNames = prefersShell
    ? ['chromium-headless-shell', ...CHROMIUM_NAMES]
    : CHROMIUM_NAMES;
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : defaultNames;
  const executablePath = names.map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new SetupError('Chromium was not found. Install it, or set CHROMIUM_PATH to its path.');
  }
  return executablePath;
}
