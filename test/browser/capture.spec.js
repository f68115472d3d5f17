import { addDaysToDay, toDay } from '../../domain/days.js';
import { expect, signIn, test } from '../support/browser.js';
import {
  createProject,
  createTask,
  createTasks,
  createUser,
  db,
  readRows,
  waitForDocument,
  waitForRows,
} from '../support/fixtures.js';

const getDay = (offset) => addDaysToDay(toDay(Date.now(), 'UTC'), offset);
const queryTasks = (projectId) => db.collection('tasks').where('projectId', '==', projectId);
const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getRows = (page) => page.getByTestId('matrix-row').filter({ visible: true });

test('quick add creates a dated, assigned task and returns dismissed words to the title', async ({
  page,
}) => {
  const [user, kim] = await Promise.all([createUser(), createUser({ displayName: 'Kim Lee' })]);
  const project = await createProject(user, { editors: [kim] });
  await signIn(page, user, '/');

  await getButton(page, 'Quick add').click();
  await page
    .getByRole('textbox', { name: 'New task' })
    .fill('Post in #general tomorrow 3pm @kim #legal +launch !1 every week');
  await expect(getButton(page, 'Owner, Kim Lee')).toBeVisible();
  await getButton(page, 'Remove general').click();
  await getButton(page, 'Add task').click();

  const [task] = await waitForRows(queryTasks(project.id), (rows) => rows.length === 1);
  expect(task).toMatchObject({
    title: 'Post in #general',
    deadline: Date.parse(`${getDay(1)}T15:00Z`),
    ownerId: kim.id,
    tags: ['legal'],
    quadrant: 1,
    repeat: { unit: 'week', interval: 1 },
  });
});

test('a task with no project goes to a new Inbox and is sorted into a project', async ({
  page,
}) => {
  const user = await createUser();
  const project = await createProject(user);
  await signIn(page, user, '/');

  await getButton(page, 'Quick add').click();
  await page.getByRole('textbox', { name: 'New task' }).fill('Order lanyards');
  await page.keyboard.press('Enter');
  await getButton(page, 'Sort').click();
  await page.getByRole('radio', { name: /^Delegate/ }).click();
  await getButton(page, 'Launch').click();

  await expect(page.getByText('Your Inbox is clear')).toBeVisible();
  const [task] = await waitForRows(queryTasks(project.id), (rows) => rows.length === 1);
  expect(task).toMatchObject({ title: 'Order lanyards', quadrant: 3 });
});

test('a repeat shows its next occurrence offline, and Undo takes it back', async ({ page }) => {
  const user = await createUser();
  const project = await createProject(user);
  await createTask(project, { title: 'Pay rent', dueDay: '2099-01-30' });
  await signIn(page, user, `/projects/${project.id}`);

  await getRows(page).getByText('Pay rent').click();
  await getButton(page, 'Repeat').click();
  await page.getByRole('tab', { name: 'Monthly' }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
  await page.context().setOffline(true);
  await getRows(page).getByRole('checkbox').click();
  await expect(getRows(page)).toHaveText([/28 Feb 2099/]);

  await getButton(page, 'Undo').click();
  await expect(getRows(page)).toHaveText([/30 Jan 2099/]);
});

test('two offline devices that complete one occurrence create one next occurrence', async ({
  openDevice,
}) => {
  const [owner, editor] = await Promise.all([createUser(), createUser()]);
  const project = await createProject(owner, { editors: [editor] });
  const repeat = { unit: 'week', interval: 1, from: 'deadline' };
  const task = await createTask(project, { title: 'Send status', dueDay: '2099-01-05', repeat });
  const pages = await Promise.all(
    [editor, owner].map((user) => openDevice(user, `/projects/${project.id}`))
  );

  for (const page of pages) {
    await expect(getRows(page)).toHaveText([/5 Jan 2099/]);
    await page.context().setOffline(true);
    await getRows(page).getByRole('checkbox').click();
  }
  for (const page of pages) await page.context().setOffline(false);
  await waitForDocument(
    `tasks/${task.id}`,
    (row) => Object.keys(row.appliedSequences).length === 2
  );

  const openTasks = await readRows(queryTasks(project.id).where('status', '==', 'open'));
  expect(openTasks).toMatchObject([{ dueDay: '2099-01-12', createdBy: owner.id }]);
  for (const page of pages) await expect(getRows(page)).toHaveText([/12 Jan 2099/]);
});

test('a new project starts from a template, or as a copy', async ({ page }) => {
  async function submitProject(name, sourceLabel) {
    await page.getByRole('textbox').fill(name);
    await page.getByRole('button', { name: /^Start from/ }).click();
    await page.getByRole('radio', { name: sourceLabel, exact: true }).click();
    await getButton(page, 'Create project').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  await signIn(page, await createUser(), '/');

  await getButton(page, 'Create your first project').click();
  await submitProject('Designer', 'Hiring');
  await expect(getRows(page)).toHaveCount(8);
  const expectedTitles = await getRows(page).allTextContents();

  await getButton(page, 'Back').click();
  await getButton(page, 'New project').click();
  await submitProject('Engineer', 'Copy of Designer');
  await expect(getRows(page)).toHaveText(expectedTitles);
});

test('a task that is becoming urgent is moved or dismissed with one tap', async ({ page }) => {
  const user = await createUser();
  const project = await createProject(user);
  const [moved, dismissed] = await createTasks(project, [
    { title: 'Write the brief', quadrant: 2, dueDay: getDay(1) },
    { title: 'Order stickers', quadrant: 4, dueDay: getDay(1) },
  ]);
  const markedRows = getRows(page).filter({ hasText: 'Becoming urgent' });
  await signIn(page, user, `/projects/${project.id}`);

  await markedRows.getByRole('button', { name: 'Move to Do first' }).click();
  await getButton(
    markedRows.filter({ hasText: dismissed.title }),
    'Dismiss “Becoming urgent”'
  ).click();

  await expect(getRows(page)).toHaveCount(2);
  await expect(markedRows).toHaveCount(0);
  await waitForDocument(`tasks/${moved.id}`, (row) => row.quadrant === 1);
  const stored = await waitForDocument(`tasks/${dismissed.id}`, (row) => row.urgencyDismissedFor);
  expect(stored.quadrant).toBe(4);
});
