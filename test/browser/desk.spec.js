import { navigateInApp } from '../support/accessibility.js';
import { DESKTOP, expect, signIn, test } from '../support/browser.js';
import { createProject, createTasks, createUser } from '../support/fixtures.js';

let project, brief, budget;

const getRow = (page, task) =>
  page.getByTestId('matrix-row').getByRole('button', { name: task.title });

/** Dispatches a 'drop' or a 'paste' of one file on `locator`. */
function dispatchFileEvent(locator, eventType, fileName) {
  return locator.evaluate(
    (element, [type, name]) => {
      const data = new DataTransfer();
      data.items.add(new File(['Figures'], name, { type: 'text/plain' }));
      const EventClass = type === 'drop' ? DragEvent : ClipboardEvent;
      const options = { bubbles: true, cancelable: true, dataTransfer: data, clipboardData: data };
      element.dispatchEvent(new EventClass(type, options));
    },
    [eventType, fileName]
  );
}

test.use(DESKTOP);

test.beforeEach(async ({ page }) => {
  const owner = await createUser();
  project = await createProject(owner);
  [brief, budget] = await createTasks(project, [{ title: 'Brief' }, { title: 'Budget' }]);
  await signIn(page, owner, `/projects/${project.id}`);
  await getRow(page, brief).waitFor();
});

test('a right-click before any other click opens the task menu with no warning', async ({
  page,
}) => {
  const warnings = [];
  page.on('console', (message) => message.type() === 'warning' && warnings.push(message.text()));

  await getRow(page, brief).click({ button: 'right' });

  await expect(page.getByRole('dialog', { name: brief.title })).toBeVisible();
  expect(warnings).toEqual([]);
});

test('a file dropped on a row is attached to that task', async ({ page }) => {
  await dispatchFileEvent(getRow(page, budget), 'drop', 'figures.txt');

  await expect(page).toHaveURL(new RegExp(`task=${budget.id}`));
  await expect(page.getByRole('complementary').getByText('figures.txt')).toBeVisible();
});

test('a pasted file is not attached to a task that another screen covers', async ({ page }) => {
  await navigateInApp(page, `/tasks/${brief.id}`);
  const titleInput = page.getByRole('textbox', { name: 'Title' });
  await titleInput.press('Control+k');
  await page.getByRole('option', { name: 'Settings' }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();

  await dispatchFileEvent(page.locator('body'), 'paste', 'covered.txt');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await dispatchFileEvent(titleInput, 'paste', 'visible.txt');

  await expect(page.getByText('visible.txt')).toBeVisible();
  await expect(page.getByText('covered.txt')).toHaveCount(0);
});

test('the focus returns to a row when the screen that covered it closes', async ({ page }) => {
  await getRow(page, budget).press('Control+k');
  await page.getByRole('combobox').fill('settings');
  await page.keyboard.press('Enter');

  await page.getByRole('button', { name: 'Back', exact: true }).press('Enter');

  await expect(getRow(page, budget)).toBeFocused();
});

test('the focus stays in the matrix after an action of the row menu', async ({ page }) => {
  await getRow(page, brief).press('m');
  await page.getByRole('button', { name: 'Move to quadrant' }).press('Enter');
  await page.getByRole('radio', { name: 'Later' }).press('Space');
  await expect(getRow(page.getByTestId('quadrant-4'), brief)).toBeFocused();

  await page.keyboard.press('m');
  await page.getByRole('button', { name: 'Delete' }).press('Enter');
  await expect(getRow(page, budget)).toBeFocused();
});

test('a button that disables itself keeps the focus', async ({ page }) => {
  await getRow(page, brief).click();
  await page.getByRole('textbox', { name: 'Write a comment' }).fill('Looks good');
  const sendButton = page.getByRole('button', { name: 'Send comment' });

  await sendButton.press('Enter');

  await expect(sendButton).toBeDisabled();
  // The browser would blur the button at its next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await expect(sendButton).toBeFocused();
});
