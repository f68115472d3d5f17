import { readFile } from 'node:fs/promises';

import { DAY_MS } from '../../domain/days.js';
import { expect, signIn, test } from '../support/browser.js';
import { createProject, createTask, createTasks, createUser } from '../support/fixtures.js';

const getFigure = (page, name) => page.getByRole('button', { name, exact: true });

let ana, ben, project;
test.beforeEach(async () => {
  [ana, ben] = await Promise.all(
    ['Ana Alves', 'Ben Brook'].map((displayName) => createUser({ displayName }))
  );
  project = await createProject(ana, { editors: [ben] });
});

test('acceptance 11: three tasks completed today show as 3 in the daily report', async ({
  page,
}) => {
  const titles = ['First', 'Second', 'Third'];
  const doneYesterday = { status: 'done', createdAt: Date.now() - DAY_MS };
  await createTasks(project, [...titles.map((title) => ({ title })), doneYesterday]);
  await signIn(page, ana, `/projects/${project.id}`);
  for (const title of titles)
    await page.getByRole('checkbox', { name: `Complete ${title}` }).click();

  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('tab', { name: 'Daily' }).click();
  await getFigure(page, 'Completed, 3').click();
  await expect(page.getByRole('dialog').getByTestId('task-list-row')).toHaveCount(3);
});

test('without a connection, the last report shows with its time', async ({ page }) => {
  await createTask(project, { status: 'done' });
  await signIn(page, ana, '/reports');
  await expect(getFigure(page, 'Completed, 1')).toBeVisible();

  await page.route('**/us-central1/api', (route) => route.abort());
  await page.reload();
  await expect(getFigure(page, 'Completed, 1')).toBeVisible();
  await expect(page.getByText(/Last updated: Today, \d\d:\d\d/)).toBeVisible();
});

test('export opens Upgrade on the free plan and downloads the CSV after a purchase', async ({
  page,
}) => {
  await createTask(project, { status: 'done' });
  await signIn(page, ana, '/reports');
  await expect(page.getByText('Trends and export are part of Pro')).toBeVisible();
  await page.getByRole('button', { name: 'Export CSV' }).click();
  await page.getByRole('button', { name: /^Subscribe/ }).click();
  await expect(page.getByRole('heading', { name: 'Trend · All projects' })).toBeVisible();

  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export CSV' }).click();
  const csv = await readFile(await (await downloadPromise).path(), 'utf8');
  expect(csv).toContain('Launch,Ana Alves,1,1,0,0,100%');
});

test('the workload chart opens a person’s page, which omits their private work', async ({
  page,
}) => {
  await createTask(project, { title: 'Delegated task', quadrant: 1, ownerId: ben.id });
  await createTask(await createProject(ben, { name: 'Personal' }), {
    title: 'Private task',
    quadrant: 1,
  });
  await signIn(page, ana, '/reports');

  await page.getByRole('button', { name: /^Ben Brook, Do first 1,/ }).click();
  await expect(page.getByRole('heading', { name: 'You’re waiting for Ben' })).toBeVisible();
  await expect(page.getByTestId('task-list-row')).toHaveText([/Delegated task/]);

  await page.getByRole('tab', { name: 'Matrix' }).click();
  await expect(page.getByText('Urgent & Important')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Complete Delegated task');
});
