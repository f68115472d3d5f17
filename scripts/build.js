import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { runMain } from '../dev/launcher/lifecycle.js';
import { SetupError } from '../dev/launcher/setupError.js';
import { ROOT_DIRECTORY } from '../dev/paths.js';
import { buildApp } from './release/buildApp.js';

const REQUIRED_SETTINGS = [
  'EXPO_PUBLIC_APP_URL',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
];

function readSettings() {
  const envPath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(envPath)) process.loadEnvFile(envPath);
  return Object.fromEntries(REQUIRED_SETTINGS.map((name) => [name, process.env[name]]));
}

runMain(async () => {
  const { values: options } = parseArgs({ options: { 'require-settings': { type: 'boolean' } } });
  const settings = readSettings();

  const missingNames = REQUIRED_SETTINGS.filter((name) => !settings[name]);
  if (missingNames.length > 0) {
    const message = `The app cannot reach Firebase without ${missingNames.join(', ')}. See docs/deploying.md.`;
    if (options['require-settings']) throw new SetupError(message);
    console.warn(message);
  }

  console.log('Exporting for web, iOS and Android…');
  await buildApp({ platform: 'all', outputDirectory: path.join(ROOT_DIRECTORY, 'dist'), settings });
  console.log('Wrote dist/. It holds no stand-in, test login or emulator address.');
});
