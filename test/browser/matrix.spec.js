import { DESKTOP, expect, signIn, test } from '../support/browser.js';
import { dragByMouse, dragByTouch, getPoint, liftByTouch } from '../support/drag.js';
import {
  callOperation,
  createProject,
  createTasks,
  createUser,
  waitForDocument,
} from '../support/fixtures.js';
import { getCell, getRow, getTitles } from '../support/matrix.js';

async function openMatrix(page, tasksFields) {
  const user = await createUser();
  const project = await createProject(user);
  const tasks = await createTasks(
    project,
    tasksFields.map((fields, position) => ({ position, ...fields }))
  );
  await signIn(page, user, `/projects/${project.id}`);
  return tasks;
}

const expectTitles = (page, quadrant, titles) =>
  expect.poll(() => getTitles(page, quadrant)).toEqual(titles);

async function checkDragSurvivesReload(page, drag) {
  const [task] = await openMatrix(page, [{ title: 'Write the plan', quadrant: 2 }]);
  await drag(page, getRow(page, task.title), getCell(page, 1));
  await waitForDocument(`tasks/${task.id}`, (row) => row.quadrant === 1);
  await expect(page, 'a drop does not open the task').not.toHaveURL(new RegExp(task.id));

  await page.reload();
  await expectTitles(page, 1, [task.title]);
  await expectTitles(page, 2, []);
}

test('acceptance 2: a task dragged from Q2 to Q1 by touch is there after a reload', ({ page }) =>
  checkDragSurvivesReload(page, dragByTouch));

test('acceptance 3: a completed task hides until "Show completed" is on', async ({ page }) => {
  const [task] = await openMatrix(page, [{ title: 'Book the room', quadrant: 3 }]);
  await page.getByRole('checkbox', { name: 'Complete Book the room' }).tap();
  await expectTitles(page, 3, []);
  const stored = await waitForDocument(`tasks/${task.id}`, (row) => row.status === 'done');
  expect(stored.completedAt).toBeGreaterThan(task.createdAt);

  await page.getByRole('button', { name: 'Show completed' }).tap();
  await expect(getRow(page, task.title).getByRole('checkbox')).toBeChecked();
  await page.reload();
  await expect(getRow(page, task.title)).toContainText(/Done \d/);
});

test('a cell scrolls while a dragged task is held at its edge', async ({ page }) => {
  const fields = Array.from({ length: 20 }, (_, index) => ({
    title: `Task ${index}`,
    quadrant: 1,
  }));
  await openMatrix(page, fields);
  const touch = await liftByTouch(page, getRow(page, 'Task 0'));
  await touch.moveTo(await getPoint(getCell(page, 1), 0.99));
  await expect(getRow(page, 'Task 19')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('drop-marker')).toBeVisible();

  await touch.release();
  await expect
    .poll(async () => (await getTitles(page, 1)).slice(-2))
    .toEqual(['Task 19', 'Task 0']);
});

test('a member who loses the open project is told and returns to Home', async ({ page }) => {
  const [owner, viewer] = await Promise.all([createUser(), createUser()]);
  const project = await createProject(owner, { viewers: [viewer] });
  const [task] = await createTasks(project, [{ title: 'Plan' }]);
  await signIn(page, viewer, `/projects/${project.id}`);
  await expect(page.getByText('You’re a viewer here')).toBeVisible();
  await expect(getRow(page, task.title)).toBeVisible();

  await callOperation(owner, 'projects.removeMember', {
    projectId: project.id,
    memberId: viewer.id,
  });
  await expect(page.getByText('You no longer have access')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test.describe('with a mouse and keyboard', () => {
  test.use(DESKTOP);

  test('acceptance 2: a task dragged from Q2 to Q1 by mouse is there after a reload', ({ page }) =>
    checkDragSurvivesReload(page, dragByMouse));

  test('a drop between two tasks that share a position holds after a reload', async ({ page }) => {
    await openMatrix(
      page,
      ['A', 'B', 'C'].map((title) => ({ title, quadrant: 1, position: 1 }))
    );
    await expect(getCell(page, 1).getByRole('checkbox')).toHaveCount(3);
    const [first, second, third] = await getTitles(page, 1);

    await dragByMouse(page, getRow(page, third), getRow(page, second), 0.2);
    await expectTitles(page, 1, [first, third, second]);
    await page.reload();
    await expectTitles(page, 1, [first, third, second]);
  });

  test('the keyboard adds, moves, completes and undoes', async ({ page }) => {
    await openMatrix(page, []);
    await page.getByRole('button', { name: 'Add task to Schedule' }).press('Enter');
    const input = page.getByRole('textbox', { name: 'New task' });
    for (const title of ['Older', 'Newer']) {
      await input.fill(title);
      await input.press('Enter');
    }
    await page.keyboard.press('Escape');
    await expect(input).toBeHidden();

    for (const key of ['ArrowDown', 'ArrowDown', '1']) await page.keyboard.press(key);
    await expect(getCell(page, 1).getByRole('button', { name: 'Older' })).toBeFocused();
    await page.keyboard.press('c');
    await expectTitles(page, 1, []);
    await page.keyboard.press('Control+z');
    await expectTitles(page, 1, ['Older']);

    await page.keyboard.press('Control+k');
    await page.getByRole('combobox').fill('my tasks');
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL('/my-tasks');
  });
});
