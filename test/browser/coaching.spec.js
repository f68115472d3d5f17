import { readFile } from 'node:fs/promises';

import { DAY_MS } from '../../domain/days.js';
import { expect, signIn, test } from '../support/browser.js';
import {
  createProject,
  createTasks,
  createUser,
  makePro,
  waitForDocument,
} from '../support/fixtures.js';
import { createWebinar, removeCreatedWebinars } from '../support/webinars.js';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

test.afterEach(removeCreatedWebinars);

test('the weekly review visits each step and ends on what changed', async ({ page }) => {
  const [user, kim] = await Promise.all([createUser(), createUser({ displayName: 'Kim Lee' })]);
  const project = await createProject(user, { editors: [kim] });
  const longAgo = Date.now() - 40 * DAY_MS;
  const [delegated] = await createTasks(project, [
    { title: 'Book the room', quadrant: 3 },
    { title: 'Fix checkout', quadrant: 1, deadline: longAgo },
    { title: 'Call the bank', quadrant: 1, quadrantChangedAt: longAgo },
    { title: 'Plan the year', quadrant: 2 },
    { title: 'Tidy the drive', quadrant: 4, quadrantChangedAt: longAgo },
  ]);
  await makePro(user);
  await signIn(page, user, '/reports');

  await page.getByText('1 urgent task is overdue').click();
  for (const label of [
    'Start review',
    'Mark as done',
    'Move to Schedule',
    'Keep as it is',
    'Give to Kim Lee',
    'Delete',
  ]) {
    await getButton(page, label).click();
  }

  await expect(page.getByText('You settled 4 tasks.')).toBeVisible();
  await expect(page.getByText('Given to Kim Lee')).toBeVisible();
  await waitForDocument(`tasks/${delegated.id}`, (row) => row.ownerId === kim.id);
});

test('insights say when there is too little data, then give figures and advice', async ({
  page,
}) => {
  const user = await createUser();
  const project = await createProject(user);
  await makePro(user);
  await signIn(page, user, '/coaching?section=insights');
  await expect(page.getByText('Too early to tell')).toHaveCount(2);

  const completed = { title: 'Completed task', status: 'done', ownerId: user.id };
  await createTasks(project, [
    ...Array(3).fill({ ...completed, quadrant: 2 }),
    ...Array(7).fill({ ...completed, quadrant: 1, slidToUrgent: true }),
  ]);

  await expect(page.getByRole('img', { name: /30%$/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /70%$/ })).toBeVisible();
  await expect(page.getByText(/^Planned work often waits/)).toBeVisible();
});

test('a user registers for a webinar and adds it to their calendar', async ({ page }) => {
  const [user, webinar] = await Promise.all([createUser(), createWebinar()]);
  await makePro(user);
  await signIn(page, user, '/coaching?section=webinars');
  const card = page.getByRole('group', { name: webinar.title });

  await getButton(card, 'Register').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(card, 'Add to calendar').click(),
  ]);

  const lines = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTART:20990701T080000Z',
      'DTEND:20990701T084500Z',
      `LOCATION:${webinar.joinUrl}`,
    ])
  );
});

test('a request for a coach shows its state', async ({ page }) => {
  const user = await createUser();
  await makePro(user);
  await signIn(page, user, '/coaching?section=coach');

  await page.getByRole('textbox').fill('My week is all emergencies.');
  await getButton(page, 'Request a coach').click();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();

  await getButton(page, 'Withdraw request').click();
  await expect(page.getByText('Withdrawn', { exact: true })).toBeVisible();
});
