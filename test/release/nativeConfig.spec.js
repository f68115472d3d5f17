import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/paths.js';

let android;
let ios;

// Introspection runs the config plugins as `expo prebuild` does, but writes no native project.
test.beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    'node_modules/.bin/expo',
    ['config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT_DIRECTORY,
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_APP_URL: 'https://app.fourmost.test',
      },
    }
  );
  ({ android, ios } = JSON.parse(stdout)._internal.modResults);
});

test('Android raises the storage limit', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test('Android opens the scheme and the links of the web app', () => {
  const [activity] = android.manifest.manifest.application[0].activity;
  const targets = activity['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $));

  expect(targets).toContainEqual({ 'android:scheme': 'fourmost' });
  expect(targets).toContainEqual({
    'android:scheme': 'https',
    'android:host': 'app.fourmost.test',
  });
});

test('iOS opens the scheme and the links of the web app', () => {
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('fourmost');
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:app.fourmost.test',
  ]);
});

test('every iOS permission has a text of our own', () => {
  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(texts).not.toHaveLength(0);
  expect(texts.filter(([, text]) => !text.startsWith('Fourmost '))).toEqual([]);
});
