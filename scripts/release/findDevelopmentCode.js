import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { BRIDGE_SECRET, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/addresses.js';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/logins.js';

const EMULATOR_ADDRESSES = ['localhost', LOOPBACK_HOST].flatMap((host) =>
  [PORTS.auth, PORTS.firestore, PORTS.functions].map((port) => `${host}:${port}`)
);

// Strings and export names survive minification, and stay readable in Hermes bytecode.
const MARKERS = [
  'createLocalBilling',
  'createLocalPush',
  'localFileStore',
  'getServiceUrl',
  PROJECT_ID,
  BRIDGE_SECRET,
  TEST_PASSWORD,
  ...Object.values(TEST_LOGINS).map(({ email }) => email),
  ...EMULATOR_ADDRESSES,
];

/** Lists each `{ file, marker }` in `directory`. A value in `settings` was put there on purpose. */
export async function findDevelopmentCode(directory, settings = {}) {
  const markers = MARKERS.filter((marker) => !Object.values(settings).includes(marker));
  const files = await readdir(directory, { recursive: true });
  const findings = [];
  for (const file of files.filter((name) => /\.(js|hbc|html|json)$/.test(name))) {
    const content = await readFile(path.join(directory, file));
    for (const marker of markers) {
      if (content.includes(marker)) findings.push({ file, marker });
    }
  }
  return findings;
}
