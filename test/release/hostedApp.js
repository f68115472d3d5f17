import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getFunctionsUrl, getServiceUrl, PROJECT_ID } from '../../dev/addresses.js';
import { ROOT_DIRECTORY } from '../../dev/paths.js';
import { test as baseTest } from '../support/browser.js';
import { serveDirectory } from '../support/stack.js';

export const RELEASE_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'test/.output/release-build');

const EMULATOR_URLS_BY_HOST = {
  'identitytoolkit.googleapis.com': `${getServiceUrl('auth')}/identitytoolkit.googleapis.com`,
  'securetoken.googleapis.com': `${getServiceUrl('auth')}/securetoken.googleapis.com`,
  'firestore.googleapis.com': getServiceUrl('firestore'),
  [`us-central1-${PROJECT_ID}.cloudfunctions.net`]: getFunctionsUrl(),
};

async function readHostingHeaders() {
  const { hosting } = JSON.parse(
    await readFile(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8')
  );
  const { headers } = hosting.headers.find(({ source }) => source === '**');
  return Object.fromEntries(headers.map(({ key, value }) => [key, value]));
}

async function forwardToEmulator(route) {
  const { host, pathname, searchParams } = new URL(route.request().url());
  // Playwright cannot stream a response. CI=1 selects Firestore's long polling.
  if (searchParams.has('CI')) searchParams.set('CI', '1');
  const url = `${EMULATOR_URLS_BY_HOST[host]}${pathname}?${searchParams}`;
  await route.fulfill({ response: await route.fetch({ url, timeout: 0 }) });
}

/** Serves a copy of the production build from outside the checkout, with the hosting headers. */
export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  site: async ({}, provide) => {
    const directory = await mkdtemp(path.join(tmpdir(), 'fourmost-site-'));
    await cp(RELEASE_BUILD_DIRECTORY, directory, { recursive: true });
    const server = await serveDirectory(directory, { headers: await readHostingHeaders() });
    await provide({ ...server, directory });
    server.close();
    await rm(directory, { recursive: true });
  },

  baseURL: ({ site }, provide) => provide(site.url),

  context: async ({ context }, provide) => {
    await context.route(({ host }) => host in EMULATOR_URLS_BY_HOST, forwardToEmulator);
    await provide(context);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
