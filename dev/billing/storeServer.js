import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';

import { createStandInApp, renderPage, startListening } from '../standInServer.js';
import { renderStorePage } from './storePage.js';
import { createTestStore, OFFERS } from './testStore.js';

const ANY_ACCOUNT = '*';
const ERROR_STATUS_BY_OUTCOME = { failed: 402, timeout: 504, timeoutAfterCharge: 504 };

function finishCommand(request, response) {
  if (request.is('json')) response.json({});
  else response.redirect('/');
}

/**
 * The stand-in for an app store, with a control page at `/`. Subscriptions persist in `directory`.
 * `onSubscriptionChanged(subscriptionId)` runs after a change made outside the app.
 */
export function startStoreServer({ host, port, directory, onSubscriptionChanged }) {
  const statePath = join(directory, 'subscriptions.json');
  const subscriptions = existsSync(statePath) ? JSON.parse(readFileSync(statePath, 'utf8')) : [];
  const store = createTestStore(subscriptions);
  const nextOutcomes = new Map();
  const app = createStandInApp();

  function saveState() {
    mkdirSync(directory, { recursive: true });
    writeFileSync(statePath, JSON.stringify(subscriptions));
  }

  function takeOutcome(accountId) {
    const key = nextOutcomes.has(accountId) ? accountId : ANY_ACCOUNT;
    const outcome = nextOutcomes.get(key) ?? 'purchased';
    nextOutcomes.delete(key);
    return outcome;
  }

  app.post('/offers', (_request, response) => response.json(OFFERS));

  app.post('/purchase', ({ body: order }, response) => {
    const outcome = takeOutcome(order.accountId);
    const isCharged = outcome === 'purchased' || outcome === 'timeoutAfterCharge';
    const receipt = isCharged ? store.chargeCustomer(order, Date.now()).receipt : undefined;
    if (outcome === 'pending') store.createPendingSubscription(order);
    saveState();

    const errorStatus = ERROR_STATUS_BY_OUTCOME[outcome];
    if (errorStatus) response.sendStatus(errorStatus);
    else response.json({ status: outcome, receipt });
  });

  app.post('/entitlement', ({ body }, response) => {
    response.json(store.findActiveSubscription(body.customerId, Date.now()) ?? null);
  });

  app.post('/verify', ({ body }, response) => {
    response.json(
      store.findSubscription(({ receipt }) => receipt === body.receipt, Date.now()) ?? null
    );
  });

  app.post('/outcome', (request, response) => {
    nextOutcomes.set(request.body.accountId ?? ANY_ACCOUNT, request.body.outcome);
    finishCommand(request, response);
  });

  app.post('/manage', async (request, response) => {
    const { accountId, action } = request.body;
    const subscription = store.findSubscription(
      (entry) => entry.accountId === accountId,
      Date.now()
    );
    store.applyAction(subscription, action, Date.now());
    saveState();
    await onSubscriptionChanged?.(subscription.id);
    finishCommand(request, response);
  });

  app.get('/', (_request, response) => {
    const nextOutcome = nextOutcomes.get(ANY_ACCOUNT);
    response.send(renderStorePage({ subscriptions, nextOutcome }, Date.now()));
  });

  app.get('/legal', (_request, response) => {
    const body = '<p>A release links to the addresses in its termsUrl and privacyUrl settings.</p>';
    response.send(renderPage('Terms and privacy', body));
  });

  return startListening(createServer(app), { host, port });
}
