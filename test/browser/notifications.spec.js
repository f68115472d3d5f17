import { getServiceUrl } from '../../dev/addresses.js';
import { expect, signIn, test } from '../support/browser.js';
import {
  createProject,
  createTask,
  createTasks,
  createUser,
  db,
  waitForDocument,
  waitForRows,
} from '../support/fixtures.js';
import { waitForPushConnection, waitForPushDisconnection } from '../support/standIns.js';

const queryByUser = (collection, user) => db.collection(collection).where('userId', '==', user.id);

async function waitForPushRegistration(user) {
  const [{ token }] = await waitForRows(queryByUser('pushTokens', user));
  await waitForPushConnection(token);
  return token;
}

let ana, ben, project;
test.beforeEach(async () => {
  [ana, ben] = await Promise.all(
    ['Ana Alves', 'Ben Brook'].map((displayName) => createUser({ displayName }))
  );
  project = await createProject(ana, { editors: [ben] });
});

test('acceptance 4: an assignment pushes to the assignee, and a tap opens the task', async ({
  page,
  openDevice,
}) => {
  const task = await createTask(project, { title: 'Book the room', dueDay: '2040-03-09' });
  const [benPage] = await Promise.all([openDevice(ben), signIn(page, ana, `/tasks/${task.id}`)]);
  await waitForPushRegistration(ben);

  await page.getByRole('button', { name: /^Owner/i }).click();
  await page.getByRole('radio', { name: /Ben Brook/ }).click();

  const banner = benPage.getByTestId('push-banner');
  await expect(banner).toContainText('Launch · Due Fri 9 Mar');
  await banner.getByText('Ana Alves assigned you “Book the room”').click();
  await expect(benPage.getByRole('textbox', { name: 'Title' })).toHaveValue('Book the room');
});

test('a push that arrives while the app is closed opens its task on a cold start', async ({
  page,
  context,
}) => {
  const earlierPage = await context.newPage();
  await signIn(earlierPage, ben);
  const token = await waitForPushRegistration(ben);
  await earlierPage.close();
  await waitForPushDisconnection(token);
  await page.goto(getServiceUrl('pushRelay'));
  const task = await createTask(project, { title: `Cold start ${ben.id}`, ownerId: ben.id });

  await page.getByRole('link', { name: task.title }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(task.title);
  await waitForRows(queryByUser('notifications', ben), ([{ readAt }]) => readAt !== null);
});

test('with permission denied, the list shows a notice and still works', async ({ page }) => {
  await createTasks(
    project,
    ['First', 'Second'].map((title) => ({ title, ownerId: ben.id }))
  );
  await signIn(page, ben, '/?pushPermission=denied');

  await page.getByRole('button', { name: 'Notifications, 2' }).click();
  await expect(page.getByText('Notifications are turned off')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Unread\./ })).toHaveCount(2);

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByRole('button', { name: /^Ana Alves assigned you/ })).toHaveCount(2);
  await waitForRows(queryByUser('notifications', ben), (rows) =>
    rows.every(({ readAt }) => readAt)
  );
});

test('a delegator sees the owner’s open Q1 count, and is notified of completion', async ({
  page,
  openDevice,
}) => {
  const [task] = await createTasks(project, [
    { title: 'Book the room', quadrant: 3 },
    { title: 'Open in Q1', quadrant: 1, ownerId: ben.id },
    { title: 'Done in Q1', quadrant: 1, ownerId: ben.id, status: 'done' },
    { title: 'Open in Q2', quadrant: 2, ownerId: ben.id },
  ]);
  const taskPath = `/tasks/${task.id}`;
  const [benPage] = await Promise.all([openDevice(ben, taskPath), signIn(page, ana, taskPath)]);
  await waitForPushRegistration(ana);

  await page.getByRole('button', { name: /^Owner/i }).click();
  const benOption = page.getByRole('radio', { name: /Ben Brook/ });
  await expect(benOption).toContainText('1 urgent and important task');
  await benOption.click();
  await expect(benPage.getByRole('button', { name: /^Owner/i })).toContainText('You');
  await benPage.getByRole('checkbox', { name: 'Complete Book the room' }).click();

  await expect(page.getByTestId('push-banner')).toContainText(
    'Ben Brook completed “Book the room”'
  );
});

test('a muted project sends no notification, and another project still does', async ({ page }) => {
  const otherProject = await createProject(ana, { name: 'Hiring', editors: [ben] });
  await signIn(page, ben, `/projects/${project.id}/settings`);

  await page.getByRole('switch', { name: 'Mute this project' }).click();
  await waitForDocument(`users/${ben.id}`, (user) => user.mutedProjects[project.id]);
  await createTask(project, { title: 'Book the room', ownerId: ben.id });
  await createTask(otherProject, { title: 'Post the advert', ownerId: ben.id });

  await page.goto('/notifications');
  await expect(page.getByRole('button', { name: /^Unread\./ })).toHaveText([/Post the advert/]);
});
