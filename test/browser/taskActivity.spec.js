import { readFile } from 'node:fs/promises';

import { stampFields } from '../../functions/core/database.js';
import { expect, signIn, test } from '../support/browser.js';
import {
  createProject,
  createTask,
  createUser,
  db,
  makePro,
  readRows,
  waitForDocument,
} from '../support/fixtures.js';

let owner;
let teammate;
let taskPath;

test.beforeEach(async ({ page }) => {
  [owner, teammate] = await Promise.all([createUser(), createUser({ displayName: 'Kim Lee' })]);
  const project = await createProject(owner, { editors: [teammate] });
  taskPath = `tasks/${(await createTask(project, { title: 'Press release' })).id}`;
  await signIn(page, owner, `/${taskPath}`);
});

const clickButton = (page, name) => page.getByRole('button', { name }).click();

test('a comment with a mention, written offline, reaches a teammate', async ({
  page,
  context,
  openDevice,
}) => {
  const teammatePage = await openDevice(teammate, `/${taskPath}`);
  await page.getByRole('textbox', { name: 'Write a comment' }).pressSequentially('Over to @ki');
  await context.setOffline(true);
  await clickButton(page, 'Kim Lee');
  await page.keyboard.type('now');
  await clickButton(page, 'Send comment');
  await expect(page.getByRole('log')).toContainText('Over to @Kim Lee now');

  await context.setOffline(false);

  await expect(teammatePage.getByRole('log')).toContainText('Over to @Kim Lee now');
  const comments = await readRows(db.collection(`${taskPath}/comments`));
  expect(comments).toMatchObject([{ mentionIds: [teammate.id] }]);
});

test('a queued file uploads after a reload, and a teammate opens it', async ({
  page,
  openDevice,
}) => {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Attach a file');
  await page.route('**/api', (route) => route.abort());
  await (
    await fileChooser
  ).setFiles({ name: 'plan.csv', mimeType: 'text/csv', buffer: Buffer.from('a,b') });
  await expect(page.getByRole('button', { name: /plan.csv Waiting/ })).toBeVisible();

  await page.unroute('**/api');
  await page.reload();

  const teammatePage = await openDevice(teammate, `/${taskPath}`);
  const download = teammatePage.waitForEvent('download');
  await clickButton(teammatePage, 'plan.csv 3 B');
  expect(await readFile(await (await download).path(), 'utf8')).toBe('a,b');
});

test('History opens on Pro and restores an earlier version', async ({ page }) => {
  const diff = { title: { from: 'First draft', to: 'Press release' } };
  const revision = { version: 2, changedBy: teammate.id, changedAt: Date.now(), diff };
  await db.doc(`${taskPath}/revisions/2`).set(revision);
  await db.doc(taskPath).update(stampFields({ version: 2 }));
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('button', { name: /Upgrade/ })).toBeVisible();
  await makePro(owner);
  await expect(page.getByText('Renamed “First draft” to “Press release”')).toBeVisible();

  await clickButton(page, 'Restore the version');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('First draft');
  await waitForDocument(taskPath, (row) => row.title === 'First draft');
});
