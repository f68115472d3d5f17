import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { getServiceUrl } from './dev/addresses.js';
import { DESKTOP, getLaunchOptions, PHONE } from './test/support/chromium.js';

// Runs against `npm run dev` can overlap, so each has its own output directory.
const runId = process.env.DEV_SERVER_RUN_ID;

export default defineConfig({
  projects: [
    {
      name: 'app',
      testDir: 'test/browser',
      use: { launchOptions: getLaunchOptions({ prefersShell: true }) },
    },
    { name: 'release-build', testDir: 'test/release', testMatch: '*.setup.js' },
    { name: 'release', testDir: 'test/release', dependencies: ['release-build'], use: DESKTOP },
  ],
  outputDir: runId ? `test/.output/browser-${runId}` : 'test/.output/browser',
  workers: runId ? 1 : Math.ceil(availableParallelism() / 2),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    baseURL: getServiceUrl('app', 'localhost'),
    launchOptions: getLaunchOptions(),
    locale: 'en-GB',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    navigationTimeout: 90_000,
    screenshot: 'only-on-failure',
  },
});
