import { isPro } from '../../domain/plans.js';
import { db, readRow, stampFields } from '../core/database.js';
import { forEachDocument } from '../core/forEachDocument.js';
import { recordPurchase } from './subscriptions.js';

/** Records the store's current state of a subscription. An unknown receipt counts as revoked. */
export async function refreshSubscription(
  billing,
  { userId, receipt, subscriptionId, expiresAt },
  now
) {
  const revoked = { subscriptionId, expiresAt: Math.min(expiresAt, now), willRenew: false };
  const purchase = (await billing.verifyPurchase(receipt)) ?? revoked;
  await recordPurchase({ userId, receipt, purchase }, now);
}

/** Applies renewals, cancellations and refunds. A failed verification stays due for the next run. */
export async function refreshDueSubscriptions(billing, now) {
  const due = db.collection('subscriptions').where('verifyAt', '<=', now).orderBy('verifyAt');
  await forEachDocument(due, (snapshot) => refreshSubscription(billing, snapshot.data(), now));
}

function writeLapse(ref, now) {
  return db.runTransaction(async (transaction) => {
    const holder = await readRow(ref.path, transaction);
    if (holder && !isPro(holder, now)) transaction.update(ref, stampFields({ plan: 'free' }));
  });
}

/** Writes each expiry to its document, because only a write re-evaluates listeners' rules. */
export async function writeLapses(now) {
  for (const collection of ['teams', 'users']) {
    const expired = db
      .collection(collection)
      .where('plan', '==', 'pro')
      .where('proExpiresAt', '<=', now)
      .orderBy('proExpiresAt');
    await forEachDocument(expired, ({ ref }) => writeLapse(ref, now));
  }
}
