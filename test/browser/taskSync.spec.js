import { expect, signIn, test } from '../support/browser.js';
import {
  callOperation,
  createProject,
  createTask,
  createUser,
  readRow,
  waitForDocument,
} from '../support/fixtures.js';

let owner;
let teammate;
let viewer;
let task;
let taskPath;

test.beforeEach(async () => {
  [owner, teammate, viewer] = await Promise.all([1, 2, 3].map(() => createUser()));
  const project = await createProject(owner, { editors: [teammate], viewers: [viewer] });
  task = await createTask(project, { title: 'Press release', notes: 'First draft' });
  taskPath = `tasks/${task.id}`;
});

const getTitleInput = (page) => page.getByRole('textbox', { name: 'Title' });
const getNotesInput = (page) => page.getByRole('textbox', { name: 'Notes' });

function updateTaskAs(user, payload) {
  const change = { entity: 'task', kind: 'update', entityId: task.id, payload };
  const changes = [{ ...change, deviceId: 'other-device', createdAt: Date.now() }];
  return callOperation(user, 'changes.apply', { changes });
}

async function openTask(page, user) {
  await signIn(page, user, `/${taskPath}`);
  await expect(getTitleInput(page)).toHaveValue('Press release');
}

test('acceptance 8: an offline title edit shows locally and syncs on reconnect', async ({
  page,
  context,
}) => {
  await openTask(page, owner);
  await context.setOffline(true);
  await updateTaskAs(teammate, { status: 'done' });
  await getTitleInput(page).fill('Final press release');
  await expect(page.getByText('Saved offline')).toBeVisible();
  await getTitleInput(page).blur();
  await expect(getTitleInput(page)).toHaveValue('Final press release');

  await context.setOffline(false);

  const stored = await waitForDocument(taskPath, (row) => row.title === 'Final press release');
  expect(stored.status).toBe('done');
  await expect(page.getByText('Updated by someone else')).toBeVisible();
  // Offline, the indicator counts whatever is still queued.
  await page.getByRole('button', { name: 'Back' }).click();
  await context.setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

test('acceptance 9: a viewer gets disabled fields, and 403 from the API', async ({ page }) => {
  await openTask(page, viewer);

  await expect(getTitleInput(page)).toBeDisabled();
  await expect(page.getByRole('checkbox', { name: 'Complete Press release' })).toBeDisabled();
  await expect(page.getByRole('combobox', { name: 'Status' })).toBeDisabled();
  for (const name of [/^Quadrant/, /^Owner/, /^Deadline/]) {
    await expect(page.getByRole('button', { name })).toBeDisabled();
  }
  await expect(page.getByRole('button', { name: /Edit notes|Attach|Send comment/ })).toHaveCount(0);
  expect(await updateTaskAs(viewer, { title: 'Changed' })).toMatchObject({ status: 403 });
});

test('viewing a task while someone edits it sends nothing', async ({ page }) => {
  await openTask(page, owner);
  await getTitleInput(page).focus();
  await page.getByRole('button', { name: 'Edit notes' }).click();
  await updateTaskAs(teammate, { title: 'Renamed', notes: 'Rewritten' });
  await expect(getNotesInput(page)).toHaveValue('Rewritten');
  await page.getByRole('button', { name: 'Back' }).click();

  // Changes are sent in order, so any write from the visit would arrive before this one.
  await page.goto(`/${taskPath}`);
  await page.getByRole('combobox', { name: 'Status' }).selectOption('In progress');
  await waitForDocument(taskPath, (row) => row.status === 'in_progress');
  expect(await readRow(taskPath)).toMatchObject({
    version: 3,
    title: 'Renamed',
    notes: 'Rewritten',
  });
});

test('typed text survives a server echo and an immediate reload', async ({ page }) => {
  await openTask(page, owner);
  await getTitleInput(page).fill('abc!');
  await page.keyboard.press('ArrowLeft');
  await waitForDocument(taskPath, (row) => row.title === 'abc!');
  await page.keyboard.type('def');
  await updateTaskAs(teammate, { notes: 'Echo' });
  await expect(page.getByText('Echo')).toBeVisible();
  await page.keyboard.type('g');
  await page.reload();

  await expect(getTitleInput(page)).toHaveValue('abcdefg!');
});

test('notes that an offline rewrite replaced can be restored', async ({ page, context }) => {
  await openTask(page, owner);
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Edit notes' }).click();
  await getNotesInput(page).fill('Written offline');
  await page.getByRole('button', { name: 'Done' }).click();
  await updateTaskAs(teammate, { notes: 'Written online' });
  await context.setOffline(false);
  await waitForDocument(taskPath, (row) => row.notes === 'Written offline');
  await expect(page.getByText('Updated by someone else')).toBeVisible();

  await page.getByRole('button', { name: 'See replaced notes' }).click();
  await page.getByRole('button', { name: 'Restore' }).click();

  await waitForDocument(taskPath, (row) => row.notes === 'Written online');
  await expect(page.getByText('Written online')).toBeVisible();
});
