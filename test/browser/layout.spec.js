import { DESKTOP, expect, signIn, test } from '../support/browser.js';
import { createProject, createTask, createUser } from '../support/fixtures.js';

const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
const TOUCH_TARGET = 44;

test('a calendar day is a full touch target on a small phone', async ({ page }) => {
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await signIn(page, await createUser(), '/calendar?day=2099-03-10');

  const sundayCell = page.getByTestId('calendar-day-2099-03-15');
  await expect(sundayCell).toBeInViewport({ ratio: 1 });
  expect((await sundayCell.boundingBox()).width).toBeGreaterThanOrEqual(TOUCH_TARGET);
});

test('a title without spaces leaves room for the deadline in a one-line row', async ({ page }) => {
  const user = await createUser();
  const project = await createProject(user);
  await createTask(project, { title: 'x'.repeat(200), dueDay: '2099-03-10' });
  await page.setViewportSize(DESKTOP.viewport);
  await signIn(page, user, `/projects/${project.id}`);

  await expect(page.getByText('10 Mar 2099')).toBeInViewport({ ratio: 1 });
});
