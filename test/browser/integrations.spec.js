import { readFile } from 'node:fs/promises';

import ICAL from 'ical.js';

import { expect, signIn, test } from '../support/browser.js';
import {
  createProject,
  createTask,
  createTasks,
  createUser,
  db,
  readMail,
  readRows,
  waitForRows,
} from '../support/fixtures.js';
import { BOT_SECRET, sendChatRequest, sendThroughBridge } from '../support/integrations.js';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

async function copyField(page, label) {
  await page.getByRole('button', { name: `Copy ${label}` }).click();
  return readClipboard(page);
}

test('acceptance 12: mail to the email-in address becomes a task in the default project', async ({
  page,
}) => {
  const user = await createUser();
  const project = await createProject(user, { name: 'Launch' });
  await signIn(page, user, '/settings/integrations/email');
  await page.getByRole('switch', { name: 'Add tasks by email' }).click();
  const to = await copyField(page, 'Email-in address');
  await page.getByRole('button', { name: 'New tasks go to' }).click();
  await page.getByRole('radio', { name: 'Launch' }).click();
  await waitForRows(db.collection('users').where('defaultProjectId', '==', project.id));
  await page.goto(`/projects/${project.id}`);

  await sendThroughBridge({ to, subject: 'Renew the lease', text: 'Before March' });

  await page.getByText('Renew the lease').click();
  await expect(page.getByText('Before March')).toBeVisible();
});

test('an owner connects Slack and links their account', async ({ page }) => {
  await signIn(page, await createUser(), '/settings/integrations');
  await page.getByRole('button', { name: /Slack.*Off/ }).click();
  const bot = { provider: 'slack', requestUrl: await copyField(page, 'Request URL') };
  await page.getByRole('textbox', { name: 'Signing Secret' }).fill(BOT_SECRET);
  await page.getByRole('button', { name: 'Connect Slack' }).click();
  await page.getByRole('button', { name: 'Link my account' }).click();
  const command = await copyField(page, 'Your one-time command');

  await sendChatRequest(bot, { senderId: 'U1', text: command.replace('/fourmost ', '') });

  await expect(page.getByRole('button', { name: 'Unlink' })).toBeVisible();
});

test('an owner connects a channel in Project Settings', async ({ page }) => {
  const [owner, editor] = await Promise.all([createUser(), createUser()]);
  const project = await createProject(owner, { editors: [editor] });
  const host = `${project.id}.example.test`.toLowerCase();
  await signIn(page, owner, `/projects/${project.id}/settings`);
  await page.getByRole('switch', { name: 'Post to a channel' }).click();
  await page.getByRole('textbox', { name: 'Webhook URL' }).fill(`https://${host}/hooks/1`);
  await page.getByRole('button', { name: 'Connect channel' }).click();

  await expect(page.getByRole('switch', { name: 'Post to a channel' })).toBeChecked();
  // The development entry delivers channel posts to the local inbox.
  expect((await readMail(`channel@${host}`)).text).toContain('will post updates');
});

test('an add link asks before it adds', async ({ page }) => {
  const user = await createUser();
  const query = db.collection('tasks').where('createdBy', '==', user.id);
  const text = 'Read the brief !1 https://www.dropbox.com/scl/fi/k9/brief.pdf';
  await signIn(page, user, `/add?text=${encodeURIComponent(text)}`);
  await expect(page.getByRole('heading', { name: 'Add this task?' })).toBeVisible();
  expect(await readRows(query)).toEqual([]);

  await page.getByRole('button', { name: 'Add task' }).click();

  await expect(page.getByRole('link', { name: 'brief.pdf Dropbox' })).toBeVisible();
  expect(await waitForRows(query)).toMatchObject([{ title: 'Read the brief', quadrant: 1 }]);
});

test('a crowded project prints on one page, with its titles as text', async ({ page }) => {
  const user = await createUser();
  const project = await createProject(user);
  await createTasks(project, Array(18).fill({ title: `<b>${'Long '.repeat(35)}`, quadrant: 4 }));
  await signIn(page, user, `/projects/${project.id}`);
  await expect(page.getByText('<b>Long').first()).toBeVisible();
  await page.getByRole('button', { name: 'Project menu' }).click();
  await page.getByRole('button', { name: 'Print' }).click();

  const frame = page.locator('iframe[srcdoc]');
  await expect(frame.contentFrame().getByText('<b>Long')).toHaveCount(15);
  const preview = await page.context().newPage();
  await preview.setContent(await frame.getAttribute('srcdoc'));
  expect(String(await preview.pdf({ format: 'Letter' })).match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('a browser offers my dated tasks as an .ics file with alarms', async ({ page }) => {
  const user = await createUser();
  await createTask(await createProject(user), {
    title: 'Pay rent',
    ownerId: user.id,
    dueDay: '2031-01-31',
  });
  await signIn(page, user, '/settings/integrations/reminders');
  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download .ics file' }).click();

  const text = await readFile(await (await downloading).path(), 'utf8');
  const event = ICAL.Component.fromString(text).getFirstSubcomponent('vevent');
  expect(event.getFirstPropertyValue('summary')).toBe('Pay rent');
  expect(String(event.getFirstSubcomponent('valarm').getFirstPropertyValue('trigger'))).toBe(
    '-PT15H'
  );
});
