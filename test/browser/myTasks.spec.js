import { expect, signIn, test } from '../support/browser.js';
import { liftByTouch } from '../support/drag.js';
import { createProject, createTask, createUser } from '../support/fixtures.js';
import { getRow } from '../support/matrix.js';

test('a task moved to a private project leaves a teammate’s matrix', async ({
  page,
  openDevice,
}) => {
  const [user, teammate] = await Promise.all([createUser(), createUser()]);
  const launch = await createProject(user, { editors: [teammate] });
  await createProject(user, { name: 'Personal' });
  const { title } = await createTask(launch, { title: 'Renew passport', ownerId: user.id });
  const [teammatePage] = await Promise.all([
    openDevice(teammate, `/projects/${launch.id}`),
    signIn(page, user, '/my-tasks'),
  ]);
  await expect(getRow(teammatePage, title)).toBeVisible();

  const touch = await liftByTouch(page, getRow(page, title));
  await touch.release();
  await page.getByRole('button', { name: 'Move to project' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Personal' }).tap();

  await expect(getRow(page, title)).toContainText('Personal');
  await expect(getRow(teammatePage, title)).toBeHidden();
});
