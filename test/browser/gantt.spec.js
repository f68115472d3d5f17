import { addDaysToDay, toDay } from '../../domain/days.js';
import { DESKTOP, expect, signIn, test } from '../support/browser.js';
import { dragBetweenPoints, getPoint } from '../support/drag.js';
import {
  createProject,
  createTask,
  createUser,
  makePro,
  waitForDocument,
} from '../support/fixtures.js';

const WEEK_WIDTH = 84;

async function createPlannedProject() {
  const user = await createUser();
  const project = await createProject(user);
  const startDate = toDay(Date.now(), 'UTC');
  const task = await createTask(project, {
    title: 'Build the site',
    startDate,
    dueDay: addDaysToDay(startDate, 6),
  });
  return { user, task, path: `/projects/${project.id}` };
}

test('acceptance 10: Gantt opens Upgrade on the free tier, and shows bars after a purchase', async ({
  page,
}) => {
  const { user, path } = await createPlannedProject();
  await signIn(page, user, path);
  await page.getByRole('tab', { name: 'Gantt' }).tap();
  await expect(page).toHaveURL(/\/upgrade/);

  await page.getByRole('button', { name: /^Subscribe/ }).tap();
  await expect(page.getByTestId('gantt-bar')).toBeInViewport();
});

test.describe('with a mouse', () => {
  test.use(DESKTOP);

  test('dragging a bar moves both of its dates', async ({ page }) => {
    const { user, task, path } = await createPlannedProject();
    await makePro(user);
    await signIn(page, user, `${path}?view=gantt`);

    const start = await getPoint(page.getByTestId('gantt-bar'));
    await dragBetweenPoints(page, start, { ...start, x: start.x + WEEK_WIDTH });
    expect(
      await waitForDocument(`tasks/${task.id}`, (row) => row.version > task.version)
    ).toMatchObject({
      startDate: addDaysToDay(task.startDate, 7),
      dueDay: addDaysToDay(task.dueDay, 7),
    });
  });
});
