import { expect, signIn, test } from '../support/browser.js';
import { createUser, readRow } from '../support/fixtures.js';
import { setNextPurchaseOutcome } from '../support/standIns.js';

const getSubscribeButton = (page) =>
  page.getByRole('button', { name: 'Subscribe for $79.99 a year' });

test('a purchase that does not complete says why and grants nothing', async ({ page }) => {
  const user = await createUser();
  await signIn(page, user, '/upgrade');
  const messagesByOutcome = {
    cancelled: 'Purchase cancelled',
    failed: 'couldn’t complete the purchase',
    timeout: 'took too long to answer',
    pending: 'awaiting approval',
  };

  for (const [outcome, message] of Object.entries(messagesByOutcome)) {
    await setNextPurchaseOutcome(user, outcome);
    await getSubscribeButton(page).click();
    await expect(page.getByText(message)).toBeVisible();
  }
  expect((await readRow(`users/${user.id}`)).plan).toBe('free');
});

test('a purchase that was paid but not confirmed is finished at the next start', async ({
  page,
}) => {
  const user = await createUser();
  await setNextPurchaseOutcome(user, 'timeoutAfterCharge');
  await signIn(page, user, '/upgrade');
  await getSubscribeButton(page).click();
  await expect(page.getByText(/took too long to answer|^Renews on/)).toBeVisible();

  await page.reload();
  await expect(page.getByText(/^Renews on/)).toBeVisible();
});
