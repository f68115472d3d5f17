import { randomUUID } from 'node:crypto';

import { addMonths } from 'date-fns/addMonths';

export const OFFERS = [
  { id: 'pro_yearly', period: 'year', price: '$79.99' },
  { id: 'pro_monthly', period: 'month', price: '$8.99' },
];

export const OUTCOMES = [
  'purchased',
  'cancelled',
  'pending',
  'failed',
  'timeout',
  'timeoutAfterCharge',
];

const MONTHS_BY_PERIOD = { month: 1, year: 12 };

function extendSubscription(subscription, now) {
  const { period } = OFFERS.find(({ id }) => id === subscription.offerId);
  const start = Math.max(subscription.expiresAt, now);
  const expiresAt = addMonths(start, MONTHS_BY_PERIOD[period]).getTime();
  return { expiresAt, willRenew: true, isPending: false };
}

/** What the store or the buyer can do outside the app. Each returns the fields that it changes. */
export const SUBSCRIPTION_ACTIONS = {
  charge: extendSubscription,
  cancel: () => ({ willRenew: false }),
  expire: (_subscription, now) => ({ expiresAt: now, willRenew: false }),
};

/** An app store's state. It mutates `subscriptions`, which the caller persists. */
export function createTestStore(subscriptions) {
  function applyAction(subscription, action, now) {
    return Object.assign(subscription, SUBSCRIPTION_ACTIONS[action](subscription, now));
  }

  function findSubscription(predicate, now) {
    const subscription = subscriptions.findLast(predicate);
    const isRenewalDue = subscription?.willRenew && subscription.expiresAt <= now;
    return isRenewalDue ? applyAction(subscription, 'charge', now) : subscription;
  }

  function findActiveSubscription(customerId, now) {
    const subscription = findSubscription((entry) => entry.customerId === customerId, now);
    return subscription?.expiresAt > now ? subscription : undefined;
  }

  function createPendingSubscription({ customerId, accountId, offerId }) {
    const subscription = {
      id: randomUUID(),
      receipt: randomUUID(),
      customerId,
      accountId,
      offerId,
      expiresAt: 0,
      willRenew: false,
      isPending: true,
    };
    subscriptions.push(subscription);
    return subscription;
  }

  /** Like a real store, returns the customer's active subscription instead of charging twice. */
  function chargeCustomer(order, now) {
    return (
      findActiveSubscription(order.customerId, now) ??
      applyAction(createPendingSubscription(order), 'charge', now)
    );
  }

  return {
    applyAction,
    chargeCustomer,
    createPendingSubscription,
    findActiveSubscription,
    findSubscription,
  };
}
