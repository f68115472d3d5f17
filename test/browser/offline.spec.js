import { PORTS } from '../../dev/addresses.js';
import { DESKTOP, expect, signIn, submitSignInForm, test } from '../support/browser.js';
import { createProject, createTask, createUser, db, waitForRows } from '../support/fixtures.js';
import { getRow } from '../support/matrix.js';

test.use(DESKTOP);

const FIREBASE_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions];
const isFirebaseUrl = (url) => FIREBASE_PORTS.includes(Number(url.port));

let user, project, projectPath;

const waitForTasks = (count) =>
  waitForRows(
    db.collection('tasks').where('createdBy', '==', user.id),
    (rows) => rows.length >= count
  );

/** Calls a method of the app's IndexedDB object store, and returns its result. */
function callDeviceStore(page, method, ...parameters) {
  return page.evaluate(
    async ([methodName, methodParameters]) => {
      const getResult = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const database = await getResult(indexedDB.open('fourmost'));
      const store = database.transaction('values', 'readwrite').objectStore('values');
      return getResult(store[methodName](...methodParameters));
    },
    [method, parameters]
  );
}

const readDeviceText = async (page) => (await callDeviceStore(page, 'getAll')).join();

async function restartWithoutFirebase(page) {
  await page.context().route(isFirebaseUrl, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
}

async function addTasks(page, titles) {
  await page.getByRole('button', { name: 'Add task to Schedule' }).click();
  const input = page.getByRole('textbox', { name: 'New task' });
  for (const title of titles) {
    await input.fill(title);
    await input.press('Enter');
    await expect(getRow(page, title)).toBeVisible();
  }
  await page.keyboard.press('Escape');
  await expect(input).toBeHidden();
}

test.beforeEach(async ({ page }) => {
  user = await createUser();
  project = await createProject(user);
  await createTask(project, { title: 'Stored task' });
  projectPath = `/projects/${project.id}`;
  await signIn(page, user, projectPath);
  await expect(getRow(page, 'Stored task')).toBeVisible();
  await expect.poll(() => readDeviceText(page)).toContain(`task/${project.id}`);
});

test('with Firebase unreachable the app starts, takes a new project, and syncs it later', async ({
  page,
  context,
}) => {
  await restartWithoutFirebase(page);
  await expect(getRow(page, 'Stored task')).toBeVisible();

  await page.goto('/');
  await page.getByRole('button', { name: 'New project' }).first().click();
  await page.getByRole('textbox', { name: 'Project name' }).fill('Offsite');
  await page.getByRole('button', { name: 'Create project' }).click();
  await addTasks(page, ['Book a room']);
  await page.reload();
  await expect(page.getByText('Offline · 2 unsent edits')).toBeVisible();
  await expect(getRow(page, 'Book a room')).toBeVisible();

  await context.unroute(isFirebaseUrl);
  expect((await waitForTasks(2)).map(({ title }) => title)).toContain('Book a room');
  await expect(page.getByText('unsent edit')).toBeHidden();
});

test('two tabs share their offline edits, and the second sends them after the first closes', async ({
  page,
  context,
}) => {
  await restartWithoutFirebase(page);
  const secondTab = await context.newPage();
  await secondTab.goto(projectPath);
  await addTasks(secondTab, ['Order chairs']);
  await addTasks(page, ['Order desks']);
  await expect(getRow(page, 'Order chairs')).toBeVisible();
  await expect(getRow(secondTab, 'Order desks')).toBeVisible();

  await page.close();
  await context.unroute(isFirebaseUrl);
  await expect(secondTab.getByText('unsent edit')).toBeHidden();
  expect((await waitForTasks(3)).map(({ version }) => version)).toEqual([1, 1, 1]);
});

test('closing the page before the reply to a replay repeats no edit', async ({ page, context }) => {
  await restartWithoutFirebase(page);
  await addTasks(page, ['Order chairs', 'Order desks']);
  await page.route('**/api', async (route) => {
    // The request reaches the server, and its reply never reaches the page.
    if (route.request().postData()?.includes('changes.apply')) await route.fetch().catch(() => {});
    else await route.fallback();
  });
  await context.unroute(isFirebaseUrl);
  await waitForTasks(3);
  await page.close();

  const nextPage = await context.newPage();
  await nextPage.goto(projectPath);
  await expect(getRow(nextPage, 'Order desks')).toBeVisible();
  await expect.poll(() => readDeviceText(nextPage)).not.toContain('"payload"');
  expect((await waitForTasks(3)).map(({ version }) => version)).toEqual([1, 1, 1]);
});

test('after the server is away for a minute, edits flow both ways with no user action', async ({
  page,
  context,
}) => {
  await context.clock.install();
  await page.reload();
  await addTasks(page, ['Order chairs']);
  await waitForTasks(2);

  await context.route(isFirebaseUrl, (route) => route.abort());
  await addTasks(page, ['Order desks']);
  await createTask(project, { title: 'From a teammate' });
  await expect(page.getByText(/Offline · \d unsent edit/)).toBeVisible();
  for (let step = 0; step < 12; step++) await context.clock.fastForward('00:05');
  await createTask(project, { title: 'From another teammate' });
  await context.unroute(isFirebaseUrl);
  await context.clock.fastForward('00:15');

  await expect(getRow(page, 'From another teammate')).toBeVisible();
  await expect(page.getByText('unsent edit')).toBeHidden();
  expect((await waitForTasks(5)).map(({ version }) => version)).toEqual([1, 1, 1, 1, 1]);
});

test('a damaged stored copy is fetched again', async ({ page }) => {
  await restartWithoutFirebase(page);
  await callDeviceStore(page, 'put', '[["task",{"id"', `v1/${user.id}/copy/page/0`);
  await page.context().unroute(isFirebaseUrl);
  await page.reload();

  await expect(getRow(page, 'Stored task')).toBeVisible();
});

test('signing out warns of unsent edits, and leaves nothing for the next account', async ({
  page,
  context,
}) => {
  await restartWithoutFirebase(page);
  await addTasks(page, ['Order chairs']);
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 edit hasn’t been sent')).toBeVisible();
  await page.getByRole('button', { name: 'Sign out anyway' }).click();
  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();

  await context.unroute(isFirebaseUrl);
  await submitSignInForm(page, await createUser());
  await expect(page.getByRole('button', { name: 'Create your first project' })).toBeVisible();
  expect(await readDeviceText(page)).not.toMatch(/Stored task|Order chairs/);
});
