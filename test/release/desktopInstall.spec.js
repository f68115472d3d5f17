import { appendFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { writeServiceWorker } from '../../scripts/release/serviceWorker.js';
import { expect, signIn } from '../support/browser.js';
import { getLaunchOptions } from '../support/chromium.js';
import { createProject, createTask, createUser, waitForDocument } from '../support/fixtures.js';
import { getCell } from '../support/matrix.js';
import { test } from './hostedApp.js';

const FIREBASE_URLS = /^https:/;
const abortRequest = (route) => route.abort();

const getRows = (page, quadrant) => getCell(page, quadrant).getByTestId('matrix-row');

/** Leaves the app cached, Firebase unreachable, and a move to quadrant 1 stored but unsent. */
async function moveTaskOffline(page) {
  const user = await createUser();
  const project = await createProject(user);
  const task = await createTask(project, { title: 'Write the brief', quadrant: 2 });
  await signIn(page, user, `/projects/${project.id}`);
  await expect(getRows(page, 2)).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

  await page.context().route(FIREBASE_URLS, abortRequest);
  await getRows(page, 2).getByRole('button').press('1');
  await expect(page.getByText('Offline · 1 unsent edit')).toBeVisible();
  return task;
}

test('Chromium finds the web build installable', async ({ site }) => {
  // An ordinary test context is a private window, in which nothing can be installed.
  const context = await chromium.launchPersistentContext('', getLaunchOptions());
  const page = await context.newPage();
  await page.goto(site.url);

  const session = await context.newCDPSession(page);
  const manifest = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');
  await context.close();

  expect(manifest).toMatchObject({ url: `${site.url}/manifest.webmanifest`, errors: [] });
  expect(installabilityErrors).toEqual([]);
});

test('the app starts with its server stopped and shows the stored tasks', async ({
  page,
  site,
}) => {
  await moveTaskOffline(page);

  site.close();
  await page.reload();

  await expect(getRows(page, 1)).toContainText('Write the brief');
});

test('an update is offered and keeps an unsent edit', async ({ page, context, site }) => {
  const task = await moveTaskOffline(page);
  await appendFile(path.join(site.directory, 'index.html'), '<meta name="release" content="next">');
  await writeServiceWorker(site.directory);
  await page.reload();

  await page.getByRole('button', { name: 'Update' }).click();

  await expect(page.locator('meta[name="release"]')).toBeAttached();
  await expect(page.getByText('1 unsent edit')).toBeVisible();
  await context.unroute(FIREBASE_URLS, abortRequest);
  await waitForDocument(`tasks/${task.id}`, ({ quadrant }) => quadrant === 1);
});
