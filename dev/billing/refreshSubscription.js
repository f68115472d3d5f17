import { refreshSubscription } from '../../functions/billing/renewals.js';
import { db, readRows } from '../../functions/core/database.js';

/** Verifies a subscription immediately, so a change in the test store does not wait for the sweep. */
export async function refreshSubscriptionNow(verifier, subscriptionId) {
  const query = db.collection('subscriptions').where('subscriptionId', '==', subscriptionId);
  const [subscription] = await readRows(query);
  if (subscription) await refreshSubscription(verifier, subscription, Date.now());
}
