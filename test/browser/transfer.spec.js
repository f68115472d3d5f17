import { readFile } from 'node:fs/promises';

import { expect, signIn, test } from '../support/browser.js';
import { chooseImportFile } from '../support/filePicker.js';
import { createProject, createTask, createUser, makePro } from '../support/fixtures.js';
import { getRow, getTitles } from '../support/matrix.js';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

async function downloadText(page, buttonName) {
  const pendingDownload = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await pendingDownload).path(), 'utf8');
}

test('a new user imports a spreadsheet with their own date order and quadrants', async ({
  page,
}) => {
  await signIn(page, await createUser(), '/');
  await pressButton(page, 'Import from another app');
  await chooseImportFile(page, 'Party.csv', 'Task;Priority;Due\nBook a room;High;03/04/2099');
  await page.getByRole('button', { name: 'Month first', exact: true }).click();
  await pressButton(page, /^High/);
  await page.getByRole('radio', { name: 'Delegate' }).click();
  await pressButton(page, 'Import 1 task');
  await pressButton(page, 'Open project');

  await expect.poll(() => getTitles(page, 3)).toEqual(['Book a room']);
  await expect(getRow(page, 'Book a room')).toContainText('4 Mar');
});

test('an exported account is imported, and Undo deletes only the copy', async ({ page }) => {
  const user = await createUser();
  await createTask(await createProject(user));
  await signIn(page, user, '/settings');
  const text = await downloadText(page, /Export my data/);
  await pressButton(page, /From Todoist/);
  await chooseImportFile(page, 'fourmost.json', text);
  await pressButton(page, 'Import 1 task');
  await pressButton(page, 'Undo import');
  await pressButton(page, 'Delete project');
  await expect(page.getByText('Import undone')).toBeVisible();

  await pressButton(page, /^Back$/);
  await pressButton(page, /^Back$/);
  await expect(page.getByTestId('project-card')).toHaveCount(1);
});

test('pasted lines go into the open project in order', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user, `/projects/${(await createProject(user)).id}`);
  await pressButton(page, 'Project menu');
  await page.getByText('Paste tasks').click();
  await page.getByLabel('One task on each line').fill('- Book a room\n- Ask Kim');
  await pressButton(page, 'Add 2 tasks');

  await expect.poll(() => getTitles(page, 2)).toEqual(['Book a room', 'Ask Kim']);
});

test('search results are saved as CSV on Pro', async ({ page }) => {
  const user = await createUser();
  await createTask(await createProject(user), { title: 'Łódź' });
  await makePro(user);
  await signIn(page, user, '/search');

  expect(await downloadText(page, 'Export CSV')).toContain('\r\nŁódź,Launch,');
});
