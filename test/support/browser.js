import { test as baseTest, expect } from '@playwright/test';

import { blockHotReload } from './chromium.js';
import { signIn } from './session.js';

export { expect, signIn };
export { submitSignInForm } from './session.js';
export { DESKTOP, PHONE } from './chromium.js';

// Chromium and the Firestore SDK log these whenever a request is refused or the network is down.
const NETWORK_MESSAGES = [
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  /Could not reach Cloud Firestore backend/,
];

export const test = baseTest.extend({
  /** Console errors and uncaught exceptions of every page. A test fails unless it ends empty. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  pageErrors: async ({}, provide) => {
    const pageErrors = [];
    await provide(pageErrors);
    expect(pageErrors, 'console errors and uncaught exceptions').toEqual([]);
  },

  context: async ({ context, pageErrors }, provide) => {
    await prepareContext(context, pageErrors);
    await provide(context);
  },

  /** Opens a page with its own storage, as on another device. `user` null leaves it signed out. */
  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts = [];
    await provide(async (user, path = '/', contextOptions = {}) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      await prepareContext(context, pageErrors);
      const page = await context.newPage();
      await (user ? signIn(page, user, path) : page.goto(path));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

async function prepareContext(context, pageErrors) {
  context.on('weberror', (webError) => pageErrors.push(webError.error().stack));
  context.on('console', (message) => {
    const isNetworkMessage = NETWORK_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (message.type() === 'error' && !isNetworkMessage) pageErrors.push(message.text());
  });
  if (process.env.DEV_SERVER_RUN_ID) await blockHotReload(context);
}
