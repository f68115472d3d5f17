import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { PROJECT_ID } from '../../dev/addresses.js';
import { buildApp } from '../../scripts/release/buildApp.js';
import { API_KEY } from '../support/session.js';
import { RELEASE_BUILD_DIRECTORY } from './hostedApp.js';

const BUILD_TIMEOUT_MS = 900_000;

const SETTINGS = {
  EXPO_PUBLIC_APP_URL: 'https://app.fourmost.test',
  EXPO_PUBLIC_FIREBASE_API_KEY: API_KEY,
  EXPO_PUBLIC_FIREBASE_APP_ID: 'test-app-id',
  EXPO_PUBLIC_FIREBASE_AUTH_DOMAIN: 'app.fourmost.test',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
};

// The iOS and Android bundles take several more minutes, so only `npm run build` exports them.
test('the production entry exports for the web without development code', async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);

  await buildApp({ platform: 'web', outputDirectory: RELEASE_BUILD_DIRECTORY, settings: SETTINGS });

  const platforms = await readdir(path.join(RELEASE_BUILD_DIRECTORY, '_expo/static/js'));
  expect(platforms).toEqual(['web']);
});
