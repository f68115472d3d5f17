import { randomUUID } from 'node:crypto';

import { addDaysToDay, toDay } from '../../domain/days.js';
import { DESKTOP, expect, signIn, test } from '../support/browser.js';
import { createProject, createTask, createTasks, createUser, db } from '../support/fixtures.js';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

async function submitSignIn(page, { email, password }) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await getButton(page, 'Sign in').click();
}

test('acceptance 1: a new account creates its first project and sees an empty matrix', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Create an account').click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana Diaz');
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@example.test`);
  await page.getByRole('textbox', { name: 'Password' }).fill('a long password');
  await getButton(page, 'Create account').click();

  await getButton(page, 'Create your first project').click();
  await page.getByRole('textbox', { name: 'Project name' }).fill('Launch');
  await getButton(page, 'Create project').click();

  await expect(page.getByRole('heading', { name: 'Launch' })).toBeVisible();
  for (const description of [
    'Urgent & Important',
    'Important not urgent',
    'Urgent not important',
    'Neither',
  ]) {
    await expect(page.getByText(description, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('a deep link survives a wrong password and sign-in, and Back leads to Home', async ({
  page,
}) => {
  const user = await createUser();
  const project = await createProject(user);
  await page.goto(`/projects/${project.id}`);

  await submitSignIn(page, { email: user.email, password: 'incorrect' });
  await expect(page.getByRole('alert')).toHaveText('That email and password don’t match.');
  await submitSignIn(page, user);

  await expect(page).toHaveTitle('Launch · Fourmost');
  await getButton(page, 'Back').click();
  await expect(page).toHaveTitle('Home · Fourmost');
});

test('Due soon lists overdue tasks first and ends after 7 days', async ({ page }) => {
  const user = await createUser();
  const today = toDay(Date.now(), 'UTC');
  await createTasks(await createProject(user), [
    { title: 'Upcoming', ownerId: user.id, dueDay: addDaysToDay(today, 3) },
    { title: 'Distant', ownerId: user.id, dueDay: addDaysToDay(today, 10) },
    { title: 'Overdue', ownerId: user.id, dueDay: addDaysToDay(today, -2) },
  ]);
  await signIn(page, user);

  await expect(page.getByTestId('due-soon-card')).toHaveText([/days lateOverdue/, /Upcoming/]);
});

test('an offline edit that the server refuses stays listed until it is discarded', async ({
  page,
}) => {
  const [owner, editor] = await Promise.all([createUser(), createUser()]);
  const project = await createProject(owner, { editors: [editor] });
  await createTask(project, { title: 'Order stickers' });
  await signIn(page, editor, '/search');
  const checkbox = page.getByRole('checkbox', { name: 'Complete Order stickers' });
  await expect(checkbox).toBeEnabled();

  await page.context().setOffline(true);
  await checkbox.click();
  await expect(page.getByTestId('sync-indicator')).toContainText('Offline · 1 unsent edit');
  await db.doc(`projects/${project.id}`).update({ [`members.${editor.id}.role`]: 'viewer' });
  await page.context().setOffline(false);

  await getButton(page, '1 edit couldn’t be saved').click();
  await expect(page.getByText('Status: Done')).toBeVisible();
  await expect(page.getByText('You can view this project but not change it.')).toBeVisible();
  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText('Everything is saved')).toBeVisible();
});

test.describe('on a wide screen', () => {
  test.use(DESKTOP);

  test('the browser’s Back retraces sidebar links that closed a screen', async ({ page }) => {
    const user = await createUser();
    await createProject(user);
    const getLink = (name) => page.getByRole('navigation').getByRole('link', { name });
    await signIn(page, user);
    for (const name of ['Calendar', 'Settings', 'Launch', 'Home']) {
      await getLink(name).click();
      await expect(getLink(name)).toHaveAttribute('aria-current', 'page');
    }

    for (const name of ['Launch', 'Settings', 'Calendar', 'Home']) {
      await page.goBack();
      await expect(getLink(name)).toHaveAttribute('aria-current', 'page');
    }
  });

  test('the open task survives a reload and a resize to phone width', async ({ page }) => {
    const user = await createUser();
    const task = await createTask(await createProject(user), { title: 'Order stickers' });
    const pane = page.getByRole('complementary', { name: 'Task details' });
    await signIn(page, user);
    await page.getByRole('link', { name: 'Launch' }).click();
    await page.getByText('Order stickers').click();
    await expect(page).toHaveURL(new RegExp(`task=${task.id}`));

    await page.reload();
    await expect(pane.getByRole('checkbox', { name: 'Complete Order stickers' })).toBeVisible();

    await page.setViewportSize({ width: 390, height: 844 });
    await expect(page).toHaveURL(`/tasks/${task.id}`);
  });
});
