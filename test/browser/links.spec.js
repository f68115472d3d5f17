import { expect, signIn, test } from '../support/browser.js';
import {
  callOperation,
  createComment,
  createProject,
  createTask,
  createUser,
  getIdToken,
  makePro,
} from '../support/fixtures.js';
import { getRow } from '../support/matrix.js';
import { createClientLink, createEmail, readMailedPath } from '../support/teams.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function createSharedProject(linkOptions) {
  const owner = await createUser();
  await makePro(owner);
  const project = await createProject(owner);
  const task = await createTask(project, { title: 'Approve the logo' });
  await createComment(task, owner, { body: 'The second draft is best' });
  return { owner, project, link: await createClientLink(owner, project, linkOptions) };
}

test('a new user signs in with a mailed link', async ({ page }) => {
  const email = createEmail();
  await page.goto('/sign-in');
  await page.getByLabel('Email', { exact: true }).fill(email);
  await getButton(page, 'Email me a sign-in link').click();
  await getButton(page, 'Send link').click();
  await expect(page.getByText('Check your email')).toBeVisible();

  await page.goto(await readMailedPath(email));
  await getButton(page, 'Sign in').click();

  await expect(getButton(page, 'Create your first project')).toBeVisible();
});

test('a user who changes their password stays signed in on that device', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user, '/settings');
  await getButton(page, /Change password/).click();

  await page.goto(await readMailedPath(user.email));
  await page.getByLabel('New password').fill('a new password');
  await getButton(page, 'Save and sign in').click();
  await expect(getButton(page, 'Create your first project')).toBeVisible();

  await createProject(user, { name: 'Created after the reset' });
  await expect(page.getByText('Created after the reset')).toBeVisible();
  await expect(getIdToken({ ...user, password: 'a new password' })).resolves.toBeTruthy();
});

test('a client with no account reads live tasks, without comments, until revocation', async ({
  page,
}) => {
  const { owner, project, link } = await createSharedProject({ includesDiscussion: false });
  await page.goto(`/client/${link.token}`);
  await expect(getRow(page, 'Approve the logo').getByRole('checkbox')).toBeDisabled();

  await createTask(project, { title: 'Book the venue' });
  await expect(getRow(page, 'Book the venue')).toBeVisible();
  await getRow(page, 'Approve the logo').click();
  await expect(page.getByText('Status', { exact: true })).toBeVisible();
  await expect(page.getByText(/The second draft is best|History|@example\.com/)).toHaveCount(0);

  await callOperation(owner, 'clientLinks.revoke', { projectId: project.id, linkId: link.id });
  await expect(page.getByText('This link is no longer active')).toBeVisible();
});

test('a client goes back from a reloaded task to its project', async ({ page }) => {
  const { link } = await createSharedProject();
  await page.goto(`/client/${link.token}`);
  await getRow(page, 'Approve the logo').click();
  await page.waitForURL(/\/tasks\//);
  await page.reload();
  await page.getByText('Status', { exact: true }).waitFor();

  await page.goBack();

  await expect(getRow(page, 'Approve the logo')).toBeVisible();
});

test('a client is told when the connection is lost', async ({ page, context }) => {
  const { link } = await createSharedProject();
  await page.goto(`/client/${link.token}`);
  await getRow(page, 'Approve the logo').waitFor();

  await context.setOffline(true);

  await expect(page.getByText('You’re offline')).toBeVisible();
});

test('a signed-in user reads a client link until a lapse, and stays signed in', async ({
  page,
}) => {
  const { owner, link } = await createSharedProject({ includesDiscussion: true });
  await signIn(page, await createUser(), `/client/${link.token}`);
  await getRow(page, 'Approve the logo').click();
  await expect(page.getByText('The second draft is best')).toBeVisible();

  await makePro(owner, { proExpiresAt: 0 });
  await expect(page.getByText('This link is no longer active')).toBeVisible();

  await page.goto('/');
  await expect(getButton(page, 'Create your first project')).toBeVisible();
});
