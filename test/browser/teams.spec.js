import { expect, signIn, test } from '../support/browser.js';
import {
  callOperation,
  createProject,
  createTask,
  createUser,
  listMail,
  readRow,
  waitForDocument,
} from '../support/fixtures.js';
import { createEmail, createUsers, readMailedPath } from '../support/teams.js';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function submitInvitation(page, email) {
  await getButton(page, /Invite people/).click();
  await page.getByLabel('Email addresses').fill(email);
  await getButton(page, 'Send invitations').click();
}

/** The values of every IndexedDB store of the page's origin, as one JSON string. */
function readDeviceStorage(page) {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));
    const values = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await getResult(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        values.push(await getResult(database.transaction(store).objectStore(store).getAll()));
      }
      database.close();
    }
    return JSON.stringify(values);
  });
}

test('acceptance 7: a free team of five is refused a sixth, with an upgrade prompt', async ({
  page,
}) => {
  const [owner, ...editors] = await createUsers(5);
  const project = await createProject(owner, { editors });
  const email = createEmail();
  await signIn(page, owner, `/projects/${project.id}/settings`);

  await submitInvitation(page, email);

  await expect(page.getByText('This team has room for 5 people')).toBeVisible();
  expect(await listMail(email)).toEqual([]);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Upgrade/ })
    .click();
  await expect(page).toHaveURL(/\/upgrade/);
});

test('a person with no account joins through a mailed invitation', async ({ page, openDevice }) => {
  const owner = await createUser();
  const project = await createProject(owner);
  const email = createEmail();
  await signIn(page, owner, `/projects/${project.id}/settings`);
  await submitInvitation(page, email);
  await expect(page.getByText('Invited as an editor')).toBeVisible();

  const inviteePage = await openDevice(null, await readMailedPath(email));
  await getButton(inviteePage, 'Sign in or create an account').click();
  await getButton(inviteePage, 'Create an account').click();
  await inviteePage.getByLabel('Your name').fill('Bo Chen');
  await inviteePage.getByLabel('Email', { exact: true }).fill(email);
  await inviteePage.getByLabel('Password', { exact: true }).fill('a long password');
  await getButton(inviteePage, 'Create account').click();
  await getButton(inviteePage, 'Accept invitation').click();

  await expect(inviteePage.getByText('Launch', { exact: true })).toBeVisible();
  await expect(getButton(page, /Bo Chen.*Editor/)).toBeVisible();
});

test('a removed member lands on Home and keeps none of the project', async ({ page }) => {
  const [owner, editor] = await createUsers(2);
  const project = await createProject(owner, { name: 'Merger', editors: [editor] });
  const task = await createTask(project, { title: 'Merger terms' });
  await signIn(page, editor, `/tasks/${task.id}`);
  await expect.poll(() => readDeviceStorage(page)).toContain('Merger terms');

  await callOperation(owner, 'projects.removeMember', {
    projectId: project.id,
    memberId: editor.id,
  });

  await expect(page.getByText('You no longer have access')).toBeVisible();
  await expect(getButton(page, 'Create your first project')).toBeVisible();
  await expect.poll(() => readDeviceStorage(page)).not.toContain('Merger');
});

test('deleting a project requires typing its name', async ({ page }) => {
  const owner = await createUser();
  const project = await createProject(owner);
  await signIn(page, owner, `/projects/${project.id}/settings`);

  await getButton(page, /Delete project/).click();
  await expect(getButton(page, 'Delete for good')).toBeDisabled();
  await page.getByLabel('Type “Launch” to confirm').fill('Launch');
  await getButton(page, 'Delete for good').click();

  await expect(getButton(page, 'Create your first project')).toBeVisible();
  await waitForDocument(`projects/${project.id}`, (row) => !row);
});

test('deleting an account hands over its shared work and clears the device', async ({ page }) => {
  const [user, editor] = await Promise.all([createUser(), createUser({ displayName: 'Bo Chen' })]);
  const project = await createProject(user, { editors: [editor] });
  await signIn(page, user, '/delete-account');

  for (const name of [/Test’s team/, /Launch.*Project/]) {
    await getButton(page, name).click();
    await page.getByRole('radio', { name: 'Bo Chen' }).click();
  }
  await getButton(page, 'Delete my account').click();
  await getButton(page, 'Delete for good').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await readRow(`projects/${project.id}`)).ownerId).toBe(editor.id);
  expect(await readDeviceStorage(page)).not.toContain(user.id);
});

test('a renamed quadrant shows on a teammate’s matrix', async ({ page, openDevice }) => {
  const [owner, editor] = await Promise.all([createUser(), createUser()]);
  const project = await createProject(owner, { editors: [editor] });
  await signIn(page, owner, `/projects/${project.id}/settings`);

  await page.getByRole('button', { name: 'Quadrant names' }).click();
  await page.getByPlaceholder('Do first').fill('Ship today');
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();

  const editorPage = await openDevice(editor, `/projects/${project.id}`);
  await expect(editorPage.getByText('Ship today', { exact: true })).toBeVisible();
  await expect(editorPage.getByText('Schedule', { exact: true })).toBeVisible();
});
