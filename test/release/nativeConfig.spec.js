import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import appConfig from '../../app.config.js';
import { ROOT_DIRECTORY } from '../../dev/paths.js';

const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'plugins'];

let projectDirectory;

const readGeneratedFile = (filePath) => fs.readFile(path.join(projectDirectory, filePath), 'utf8');

// One worker runs these tests, so that prebuild runs once.
test.describe.configure({ mode: 'default' });

test.beforeAll(async () => {
  projectDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'fourmost-prebuild-'));
  const getPaths = (name) => [path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name)];
  await Promise.all(PREBUILD_INPUTS.map((name) => fs.cp(...getPaths(name), { recursive: true })));
  await fs.symlink(...getPaths('node_modules'));

  await promisify(execFile)('node_modules/.bin/expo', ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_APP_URL: 'https://app.fourmost.test',
    },
  });
});

test.afterAll(() => fs.rm(projectDirectory, { recursive: true }));

test('Android raises the storage limit', async () => {
  const properties = await readGeneratedFile('android/gradle.properties');

  expect(properties).toContain('AsyncStorage_db_size_in_MB=256');
});

test('Android opens the scheme and the links of the web app', async () => {
  const manifest = await readGeneratedFile('android/app/src/main/AndroidManifest.xml');

  expect(manifest).toContain('<data android:scheme="fourmost"/>');
  expect(manifest).toContain('<data android:scheme="https" android:host="app.fourmost.test"/>');
});

test('Android retypes a shared text file before expo-sharing reads the intent', async () => {
  const activity = await readGeneratedFile(
    `android/app/src/main/java/${appConfig.android.package.replaceAll('.', '/')}/MainActivity.kt`
  );

  expect(activity).toMatch(/retypeSharedTextFile\(intent\)\n.*\n\s*super\.onCreate/);
  expect(activity).toMatch(/retypeSharedTextFile\(intent\)\s*super\.onNewIntent/);
});

test('iOS opens the scheme and the links of the web app', async () => {
  const infoPlist = await readGeneratedFile('ios/Fourmost/Info.plist');
  const entitlements = await readGeneratedFile('ios/Fourmost/Fourmost.entitlements');

  expect(infoPlist).toMatch(/CFBundleURLSchemes<\/key>\s*<array>\s*<string>fourmost</);
  expect(entitlements).toContain('<string>applinks:app.fourmost.test</string>');
});

test('every iOS permission has a text of our own', async () => {
  const infoPlist = await readGeneratedFile('ios/Fourmost/Info.plist');
  const texts = infoPlist.match(/(?<=UsageDescription<\/key>\s*<string>)[^<]*/g);

  expect(texts.filter((text) => !text.startsWith('Fourmost '))).toEqual([]);
});

test('the iOS share extension has the name of the app', async () => {
  const infoPlist = await readGeneratedFile('ios/expo-sharing-extension/Info.plist');

  expect(infoPlist).toMatch(/CFBundleDisplayName<\/key>\s*<string>Fourmost</);
});
