import { DESKTOP, expect, signIn, test } from '../support/browser.js';
import { createProject, createTask, createUser, makePro } from '../support/fixtures.js';

test.use(DESKTOP);

// Headless Chromium has no installed window, icon badge or notification center. These stubs stand
// in for them and record what the app asks for.
function stubInstalledWindow() {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) => matchMedia(query.includes('standalone') ? 'all' : query);
  document.hasFocus = () => false;
  navigator.setAppBadge = (count) => (window.badgeCount = count);
  window.Notification = class extends EventTarget {
    static permission = 'granted';
    constructor(title, { body }) {
      super();
      window.lastNotification = Object.assign(this, { text: `${title} ${body}` });
    }
    close() {}
  };
}

async function createProUser() {
  const user = await createUser();
  await makePro(user);
  return user;
}

test('Desktop app in Settings opens Upgrade on the free plan', async ({ page }) => {
  await signIn(page, await createUser(), '/settings');

  await page.getByRole('button', { name: /Desktop app/ }).click();

  await expect(page).toHaveURL('/upgrade?feature=desktop');
});

test('Desktop app in Settings shows the install dialog on Pro', async ({ page }) => {
  await signIn(page, await createProUser(), '/settings');
  const installRow = page.getByRole('button', { name: /Desktop app.*Install/ });
  await installRow.waitFor();
  await page.evaluate(() => {
    const prompt = () => (window.hasPrompted = true);
    window.dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });

  await installRow.click();

  expect(await page.evaluate(() => window.hasPrompted)).toBe(true);
});

test('the installed window offers a free account Upgrade or the browser', async ({ page }) => {
  await page.addInitScript(stubInstalledWindow);
  await signIn(page, await createUser(), '/');
  const gate = page.getByRole('dialog', { name: 'The desktop app is part of Pro' });
  await expect(gate.getByRole('button', { name: 'Continue in browser' })).toBeVisible();

  await gate.getByRole('button', { name: /^Upgrade/ }).click();

  await expect(page).toHaveURL('/upgrade?feature=desktop');
  await expect(gate).toBeHidden();
});

test('the installed window badges and raises a notification that opens its task', async ({
  page,
}) => {
  const [manager, user] = await Promise.all([createProUser(), createUser()]);
  const project = await createProject(manager, { editors: [user] });
  await page.addInitScript(stubInstalledWindow);
  await signIn(page, user, '/');
  const getBadgeCount = () => page.evaluate(() => window.badgeCount);
  await expect.poll(getBadgeCount).toBe(0);

  await createTask(project, { title: 'Write the brief', ownerId: user.id });

  await expect.poll(getBadgeCount).toBe(1);
  expect(await page.evaluate(() => window.lastNotification.text)).toContain('Write the brief');
  await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Write the brief');
  await expect.poll(getBadgeCount).toBe(0);
});

test('the launcher shortcut opens quick add over Home', async ({ page }) => {
  const manifest = await (await page.request.get('/manifest.webmanifest')).json();
  const shortcut = manifest.shortcuts.find(({ name }) => name === 'New task');

  await signIn(page, await createUser(), shortcut.url);

  await expect(page.getByRole('textbox', { name: 'New task' })).toBeFocused();
  await expect(page).toHaveURL('/');
});
