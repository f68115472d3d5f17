import { addDaysToDay, toDay } from '../../domain/days.js';
import { expect, signIn, test } from '../support/browser.js';
import { createProject, createTask, createUser, waitForDocument } from '../support/fixtures.js';
import { dragByTouch } from '../support/drag.js';

const DELEGATE_INK = 'rgb(154, 77, 0)';

const getDayCell = (page, day) => page.getByTestId(`calendar-day-${day}`);

test('acceptance 5: a task due in 2 days appears on that date in its quadrant colour', async ({
  page,
}) => {
  const user = await createUser();
  const dueDay = addDaysToDay(toDay(Date.now(), 'UTC'), 2);
  await createTask(await createProject(user), { title: 'Book the room', quadrant: 3, dueDay });
  await signIn(page, user);
  await page.getByRole('tab', { name: 'Calendar' }).click();
  const isDueNextMonth = Number(dueDay.slice(8)) <= 2;
  if (isDueNextMonth) await page.getByRole('button', { name: 'Next month' }).click();

  const dayCell = getDayCell(page, dueDay);
  await expect(dayCell.getByTestId('quadrant-mark')).toHaveCSS('background-color', DELEGATE_INK);
  await dayCell.click();
  await expect(page.getByTestId('task-list-row')).toHaveText([/Book the room.*Delegate/]);
});

test('dragging a task to another day keeps its local time', async ({ page }) => {
  const user = await createUser({ timezone: 'Asia/Singapore' });
  const task = await createTask(await createProject(user), {
    title: 'Call the printer',
    deadline: Date.parse('2027-05-04T18:00Z'),
  });
  await signIn(page, user, '/calendar?day=2027-05-05');
  const row = page.getByTestId('task-list-row');
  await expect(row).toContainText('02:00');

  await dragByTouch(page, row, getDayCell(page, '2027-05-12'));

  const movedTask = await waitForDocument(
    `tasks/${task.id}`,
    ({ deadline }) => deadline !== task.deadline
  );
  expect(movedTask.deadline).toBe(Date.parse('2027-05-11T18:00Z'));
});

test('a project’s calendar adds a task on the selected day', async ({ page }) => {
  const user = await createUser();
  const project = await createProject(user);
  await signIn(page, user, `/projects/${project.id}?view=calendar&day=2099-03-10`);

  await page.getByRole('button', { name: /^Add a task due/ }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('Order stickers');
  await page.getByRole('dialog').getByRole('button', { name: 'Add task' }).click();

  await expect(getDayCell(page, '2099-03-10')).toHaveAccessibleName(/10 March, 1 task/);
});
