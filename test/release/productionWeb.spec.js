import { randomUUID } from 'node:crypto';

import { dragByMouse } from '../support/drag.js';
import { expect } from '../support/browser.js';
import { db, waitForRows } from '../support/fixtures.js';
import { getCell } from '../support/matrix.js';
import { test } from './hostedApp.js';

test('the production web build takes a new user to a sorted matrix', async ({ page }) => {
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  const getRows = (quadrant) => getCell(page, quadrant).getByTestId('matrix-row');

  await page.goto('/');
  await getButton('Create an account').click();
  await page.getByLabel('Name').fill('Robin Park');
  await page.getByLabel('Email', { exact: true }).fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill('a long passphrase');
  await page.keyboard.press('Enter');

  await getButton('Create your first project').click();
  await page.getByRole('dialog').getByRole('textbox').fill('Launch');
  await page.keyboard.press('Enter');

  await getButton('Add task to Schedule').click();
  for (const title of ['Write the brief', 'Book the room']) {
    await page.getByRole('textbox', { name: 'New task' }).fill(title);
    await page.keyboard.press('Enter');
    await expect(getRows(2).filter({ hasText: title })).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await page.getByRole('checkbox', { name: 'Complete Book the room' }).click();
  await expect(getRows(2)).toHaveCount(1);
  await dragByMouse(page, getRows(2), getCell(page, 1));

  const projectId = new URL(page.url()).pathname.split('/').at(-1);
  const query = db.collection('tasks').where('projectId', '==', projectId);
  const tasks = await waitForRows(query, (rows) => rows.some(({ quadrant }) => quadrant === 1));
  expect(tasks).toContainEqual(expect.objectContaining({ title: 'Book the room', status: 'done' }));
  await page.reload();
  await expect(getRows(1)).toContainText('Write the brief');
});
