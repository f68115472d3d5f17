import { expectNoViolations, navigateInApp } from '../support/accessibility.js';
import { DESKTOP, expect, signIn, test } from '../support/browser.js';
import { callOperation, createUser } from '../support/fixtures.js';
import { createEmail, readMailedPath, sendInvitations } from '../support/teams.js';
import { createWorkspace } from '../support/workspace.js';

// A development bundle logs this because the tests emulate reduced motion.
const REDUCED_MOTION_NOTICE = '[Reanimated] Reduced motion setting is enabled';

let workspace;

/** Each item of `screens` is `[path, expectedText]`. */
async function auditScreens(page, screens) {
  for (const [path, expectedText] of screens) {
    await navigateInApp(page, path);
    await expectNoViolations(page, expectedText);
  }
}

async function closeDialog(page) {
  await page.keyboard.press('Escape');
  await expect(page.locator('[aria-modal="true"]')).toHaveCount(0);
}

async function auditDialog(page, buttonName, expectedText) {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('dialog').waitFor();
  await expectNoViolations(page, expectedText);
  await closeDialog(page);
}

test.beforeAll(async () => {
  workspace = await createWorkspace();
});

test.beforeEach(({ page, pageErrors }) => {
  page.on('console', (message) => {
    const isExpected = message.text().startsWith(REDUCED_MOTION_NOTICE);
    if (message.type() === 'warning' && !isExpected) pageErrors.push(message.text());
  });
});

test('the task and project screens pass axe on a phone', async ({ page }) => {
  const { owner, editor, project, task } = workspace;
  const projectPath = `/projects/${project.id}`;
  await signIn(page, owner, `/tasks/${task.id}`);
  await expectNoViolations(page, 'Reading it now.');
  await auditDialog(page, /^Owner/, editor.displayName);
  await auditDialog(page, /^Deadline/, 'Tomorrow');

  await auditScreens(page, [
    ['/', 'Due soon'],
    ['/my-tasks', task.title],
    ['/calendar', 'Month'],
    ['/search', 'Book the demo room'],
    ['/reports', 'Completed by quadrant'],
    [projectPath, task.title],
    [`${projectPath}?view=calendar`, 'Month'],
    [`${projectPath}?view=gantt`, 'no dates'],
    [`${projectPath}/trash`, 'Order stickers'],
    [`${projectPath}/paste`, 'One task on each line'],
    [`${projectPath}/settings`, 'Acme'],
    [`/people/${editor.id}`, 'Fix the checkout error'],
    ['/notifications', 'assigned you'],
    ['/inbox/sort', 'Renew the domain'],
    ['/add?text=Call%20the%20printer', 'Add this task?'],
    ['/new-task', 'You can add'],
  ]);
});

test('the account, integration and coaching screens pass axe on a phone', async ({ page }) => {
  const { owner, viewer } = workspace;
  await signIn(page, owner, '/settings');
  await expectNoViolations(page, owner.displayName);

  await auditScreens(page, [
    [`/teams/${owner.teamId}`, viewer.displayName],
    ['/upgrade', 'What Pro adds'],
    ['/import', 'Choose a file'],
    ['/invitations', 'No open invitations'],
    ['/unsent-edits', 'Everything is saved'],
    ['/delete-account', 'Choose new owners'],
    ['/settings/integrations', 'Team chat'],
    ['/settings/integrations/email', 'How it works'],
    ['/settings/integrations/voice', 'Voice assistant'],
    ['/settings/integrations/documents', 'Documents'],
    ['/settings/integrations/calendar', 'Calendar feed'],
    ['/settings/integrations/reminders', 'Device reminders'],
    ['/settings/integrations/teams', 'Microsoft Teams'],
    ['/coaching', 'Start review'],
    ['/coaching?section=insights', 'to see how much'],
    ['/coaching?section=webinars', 'Webinars'],
    ['/coaching?section=coach', 'Coach'],
    ['/coaching/review', 'Keep as it is'],
    ['/no-such-page', 'This page doesn’t exist'],
  ]);
});

test('the sign-in, first project, mailed link and client screens pass axe', async ({ page }) => {
  const { owner, project, task, clientLink } = workspace;
  const [newEmail, invitedEmail] = [createEmail(), createEmail()];
  const unverifiedUser = await createUser({ emailVerified: false });
  await callOperation(null, 'auth.sendSignInLink', { email: newEmail });
  await callOperation(null, 'auth.sendPasswordReset', { email: owner.email });
  await callOperation(unverifiedUser, 'auth.sendVerification', {});
  await sendInvitations(owner, project, [invitedEmail]);
  await page.goto('/sign-in');
  await expectNoViolations(page, 'Forgot password?');
  await signIn(page, unverifiedUser);
  await expectNoViolations(page, 'Create your first project');
  await page.getByRole('button', { name: 'Create your first project' }).click();
  await page.getByRole('button', { name: /^Start from/ }).click();
  await page.getByRole('dialog', { name: 'Start from' }).waitFor();
  await expectNoViolations(page, 'Start from');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('dialog', { name: 'New project' }).waitFor();
  await closeDialog(page);

  await auditScreens(page, [
    [await readMailedPath(newEmail), newEmail],
    [await readMailedPath(owner.email), owner.email],
    [await readMailedPath(unverifiedUser.email), unverifiedUser.email],
    [await readMailedPath(invitedEmail), 'invited you to'],
    [`/client/${clientLink.token}`, task.title],
    [`/client/${clientLink.token}/tasks/${task.id}`, 'Reading it now.'],
  ]);
});

test.describe('on a desktop', () => {
  test.use(DESKTOP);

  test('the sidebar, task pane and keyboard dialogs pass axe', async ({ page }) => {
    const { owner, project, task } = workspace;
    await signIn(page, owner, `/projects/${project.id}?task=${task.id}`);
    await expectNoViolations(page, 'Reading it now.');
    await auditDialog(page, /^Filter/, 'Owner');
    await auditDialog(page, 'Project menu', 'Select tasks');

    await page.keyboard.press('?');
    await expectNoViolations(page, 'Anywhere');
    await closeDialog(page);
    await page.keyboard.press('Control+k');
    await expectNoViolations(page, 'New task');
    await closeDialog(page);

    await auditScreens(page, [['/calendar', 'Month']]);
    await page.getByTestId('task-list-row').click({ button: 'right' });
    await expectNoViolations(page, 'Move to quadrant');
  });

  test('the focus enters the task pane on Enter and returns on Escape', async ({ page }) => {
    const { owner, project, task } = workspace;
    await signIn(page, owner, `/projects/${project.id}`);
    const row = page.getByTestId('matrix-row').getByRole('button', { name: task.title });

    await row.press('Enter');
    await expect(page.getByRole('complementary').locator(':focus')).toBeAttached();
    await page.keyboard.press('Escape');

    await expect(row).toBeFocused();
  });
});
