import { addDaysToDay } from '../../domain/days.js';
import { expect, signIn, test } from '../support/browser.js';
import { createComment, createProject, createTasks, createUser } from '../support/fixtures.js';

async function applyFilters(page, labels) {
  await page.getByRole('button', { name: /^Filters/ }).click();
  for (const name of [...labels, 'Show tasks']) {
    await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }
}

test('acceptance 6: owner and status filters list only that owner’s open tasks, earliest first', async ({
  page,
}) => {
  const [ana, ben] = await Promise.all([createUser(), createUser({ displayName: 'Ben Okafor' })]);
  const taskFields = Array.from({ length: 30 }, (_, index) => ({
    title: `Task ${index}.`,
    ownerId: [ben.id, ana.id, null][index % 3],
    status: index % 2 === 0 ? 'open' : 'done',
    dueDay: addDaysToDay('2099-01-01', (index * 7) % 30),
  }));
  await createTasks(await createProject(ana, { editors: [ben] }), taskFields);
  await signIn(page, ana, '/search');
  await expect(page.getByText('30 tasks')).toBeVisible();

  await applyFilters(page, ['Ben Okafor', 'Open']);
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('radio', { name: 'Deadline' }).click();

  // The list recycles its rows, so their order on screen can differ from their order in the DOM.
  const readTitles = () =>
    page
      .getByTestId('task-list-row')
      .evaluateAll((rows) =>
        rows
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y
          )
          .map((row) => row.textContent.split('.')[0])
      );
  await expect.poll(readTitles).toEqual(['Task 0', 'Task 18', 'Task 6', 'Task 24', 'Task 12']);
});

test('search finds a completed task by a comment, and remembers the search', async ({ page }) => {
  const user = await createUser();
  const [task] = await createTasks(await createProject(user), [
    { title: 'Book the room', status: 'done' },
    { title: 'Order stickers' },
  ]);
  await createComment(task, user, { body: 'Moved to the Réunion office' });
  await signIn(page, user, '/search');

  await page.getByRole('textbox', { name: 'Search tasks' }).fill('office reunion');
  await expect(page.getByTestId('task-list-row')).toHaveText([
    /Book the room.*Moved to the Réunion office/,
  ]);

  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'Clear search' }).click();
  await expect(page.getByRole('group', { name: 'Recent' })).toContainText('office reunion');
});

test('a task’s new checklist item and tag are found by search and by filter', async ({ page }) => {
  const user = await createUser();
  await createTasks(await createProject(user), [
    { title: 'Book the room' },
    { title: 'Order stickers' },
  ]);
  const rows = page.getByTestId('task-list-row');
  await signIn(page, user, '/search');
  await page.getByText('Book the room').click();

  await page.getByRole('button', { name: 'Checklist' }).click();
  await page.getByRole('textbox', { name: 'Add an item' }).fill('Test the projector');
  await page.keyboard.press('Enter');
  await page.getByRole('checkbox', { name: 'Test the projector' }).click();
  await expect(page.getByText('Checklist · 1 of 1')).toBeVisible();
  await page.getByRole('button', { name: 'Tags' }).click();
  await page.getByRole('textbox', { name: 'Find or add a tag' }).fill('venue');
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  for (const searchText of ['projector', 'venue']) {
    await page.getByRole('textbox', { name: 'Search tasks' }).fill(searchText);
    await expect(rows).toHaveText([/Book the room/]);
    await page.getByRole('button', { name: 'Clear search' }).click();
    await expect(rows).toHaveCount(2);
  }
  await applyFilters(page, ['venue']);
  await expect(rows).toHaveText([/Book the room/]);
});

test('a saved filter works on another device', async ({ page, openDevice }) => {
  const user = await createUser();
  await createTasks(await createProject(user), [
    { title: 'Renew the domain', dueDay: '2020-01-01' },
    { title: 'Order stickers' },
  ]);
  await signIn(page, user, '/search');
  await applyFilters(page, ['Overdue']);
  await page.getByRole('button', { name: 'Save filter' }).click();
  await page.getByRole('textbox', { name: 'Filter name' }).fill('Running late');
  await page.keyboard.press('Enter');

  const otherPage = await openDevice(user, '/search');
  await otherPage.getByRole('button', { name: 'Running late' }).click();
  await expect(otherPage.getByTestId('task-list-row')).toHaveText([/Renew the domain/]);
});

test('results keep their scroll position and stay virtualized behind a task', async ({ page }) => {
  const user = await createUser();
  const taskFields = Array.from({ length: 50 }, (_, index) => ({
    title: `Task ${index}.`,
    dueDay: addDaysToDay('2099-01-01', index),
  }));
  await createTasks(await createProject(user), taskFields);
  await signIn(page, user, '/search');
  await expect(page.getByText('50 tasks')).toBeVisible();
  await page.getByText('Task 2.').hover();
  await page.mouse.wheel(0, 2000);

  await page.getByText('Task 30.').click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Task 30.')).toBeInViewport();
  expect(await page.getByTestId('task-list-row').count()).toBeLessThan(taskFields.length);
});
