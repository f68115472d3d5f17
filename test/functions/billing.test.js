import { getServiceUrl } from '../../dev/addresses.js';
import { createLocalVerifier } from '../../dev/billing/localVerifier.js';
import { createBillingFeature } from '../../functions/billing/index.js';
import { refreshSubscription } from '../../functions/billing/renewals.js';
import { requireActivePurchase } from '../../functions/billing/verifier.js';
import { applyServerChange } from '../../functions/core/changes.js';
import {
  callOperation,
  createProject,
  createTask,
  createUser,
  db,
  makePro,
  readRow,
  readRows,
  waitForDocument,
} from '../support/fixtures.js';
import { buySubscription, manageSubscription } from '../support/standIns.js';

const billing = createLocalVerifier({ storeUrl: getServiceUrl('testStore') });
const { updatePlans } = createBillingFeature({ billing }).jobs;

const redeemReceipt = (user, receipt) => callOperation(user, 'billing.redeemReceipt', { receipt });
const subscribeUser = async (user) => redeemReceipt(user, await buySubscription(user));
const readUser = ({ id }) => readRow(`users/${id}`);
const readSubscriptions = ({ id }) =>
  readRows(db.collection('subscriptions').where('userId', '==', id));
const waitForPlan = (project, plan) =>
  waitForDocument(`projects/${project.id}`, (row) => row.plan === plan);

let buyer;
beforeEach(async () => {
  buyer = await createUser();
});

describe('redeeming a receipt', () => {
  test('writes the plan to the user and to every team that they own', async () => {
    const { teamId: inheritedTeamId } = await createUser();
    await db.doc(`teams/${inheritedTeamId}`).update({ ownerId: buyer.id });
    const receipt = await buySubscription(buyer);
    await redeemReceipt(buyer, receipt);

    const expected = {
      plan: 'pro',
      proExpiresAt: (await billing.verifyPurchase(receipt)).expiresAt,
    };
    for (const path of [`users/${buyer.id}`, `teams/${buyer.teamId}`, `teams/${inheritedTeamId}`]) {
      expect(await readRow(path)).toMatchObject(expected);
    }
  });

  test('is idempotent', async () => {
    const receipt = await buySubscription(buyer);
    const { result } = await redeemReceipt(buyer, receipt);
    expect(await redeemReceipt(buyer, receipt)).toMatchObject({ status: 200, result });
  });

  test('serves one of two accounts that present it simultaneously', async () => {
    const users = [buyer, await createUser()];
    const receipt = await buySubscription(buyer);
    const responses = await Promise.all(users.map((user) => redeemReceipt(user, receipt)));
    expect(responses.map(({ result, reason }) => result?.plan ?? reason).sort()).toEqual([
      'pro',
      'receipt_in_use',
    ]);
  });

  test('refuses a receipt that the store did not issue', async () => {
    expect(await redeemReceipt(buyer, 'unknown-receipt')).toMatchObject({
      reason: 'receipt_invalid',
    });
    expect((await readUser(buyer)).plan).toBe('free');
  });

  test('refuses an expired subscription', async () => {
    const receipt = await buySubscription(buyer);
    await manageSubscription(buyer, 'expire');
    expect(await redeemReceipt(buyer, receipt)).toMatchObject({ reason: 'subscription_expired' });
  });

  test('is refused in a deployment without a verifier', async () => {
    await expect(requireActivePurchase(undefined, 'receipt', Date.now())).rejects.toMatchObject({
      reason: 'billing_unavailable',
    });
  });
});

describe('the sweep', () => {
  test('applies a renewal without a call from the buyer', async () => {
    const { proExpiresAt } = (await subscribeUser(buyer)).result;
    const [subscription] = await readSubscriptions(buyer);
    const previousExpiry = Date.now();
    await makePro(buyer, { proExpiresAt: previousExpiry });
    await db
      .doc(`subscriptions/${subscription.id}`)
      .update({ expiresAt: previousExpiry, verifyAt: previousExpiry });

    await updatePlans(Date.now());
    expect(await readRow(`teams/${buyer.teamId}`)).toMatchObject({ plan: 'pro', proExpiresAt });
  });

  test('keeps Pro while the store is unreachable', async () => {
    await subscribeUser(buyer);
    const [subscription] = await readSubscriptions(buyer);
    const unreachableStore = { verifyPurchase: () => Promise.reject(new Error('Store timeout')) };

    await expect(refreshSubscription(unreachableStore, subscription, Date.now())).rejects.toThrow(
      'Store timeout'
    );
    expect((await readUser(buyer)).plan).toBe('pro');
  });

  test('writes a lapse to the user and the projects', async () => {
    const project = await createProject(buyer);
    await makePro(buyer, { proExpiresAt: Date.now() });

    await updatePlans(Date.now());
    expect((await readUser(buyer)).plan).toBe('free');
    await waitForPlan(project, 'free');
  });
});

test('a cancellation keeps Pro until the paid period ends', async () => {
  const { proExpiresAt } = (await subscribeUser(buyer)).result;
  await manageSubscription(buyer, 'cancel');
  expect(await readUser(buyer)).toMatchObject({ plan: 'pro', proExpiresAt, proWillRenew: false });
});

describe('after a lapse in a team of six', () => {
  let editors, project, task;

  beforeEach(async () => {
    editors = await Promise.all(Array.from({ length: 5 }, () => createUser()));
    await subscribeUser(buyer);
    project = await createProject(buyer, { editors });
    task = await createTask(project);
    await manageSubscription(buyer, 'expire');
    await waitForPlan(project, 'free');
  });

  function updateTask(user, payload) {
    const change = { entity: 'task', entityId: task.id, kind: 'update', payload };
    return applyServerChange(change, { userId: user.id, now: Date.now() });
  }

  test('only the newest member is read-only', async () => {
    await expect(updateTask(editors[3], { title: 'Fifth' })).resolves.toMatchObject({
      title: 'Fifth',
    });
    await expect(updateTask(editors[4], { title: 'Sixth' })).rejects.toMatchObject({
      reason: 'over_member_limit',
    });
  });

  test('the newest member cannot be assigned', async () => {
    await expect(updateTask(buyer, { ownerId: editors[4].id })).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  test('buying again restores write access', async () => {
    await subscribeUser(buyer);
    await waitForPlan(project, 'pro');
    await expect(updateTask(editors[4], { title: 'Sixth' })).resolves.toMatchObject({
      title: 'Sixth',
    });
  });
});
