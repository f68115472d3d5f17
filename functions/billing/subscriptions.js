import { derivePlan, getNextVerificationTime } from '../../domain/billing/subscriptions.js';
import { Refusal } from '../../domain/errors.js';
import { db, readRow, readRows, stamp } from '../core/database.js';
import { hashSecret } from '../core/secrets.js';

/**
 * Binds the verified `purchase` to `userId` and writes the resulting plan to the user and to the
 * teams that they own, in one transaction. Returns that plan.
 */
export function recordPurchase({ userId, receipt, purchase }, now) {
  const { subscriptionId, expiresAt, willRenew } = purchase;
  const id = hashSecret(subscriptionId);
  const verifyAt = getNextVerificationTime(expiresAt, now);

  return db.runTransaction(async (transaction) => {
    const stored = await readRow(`subscriptions/${id}`, transaction);
    if (stored && stored.userId !== userId) throw new Refusal('already-exists', 'receipt_in_use');

    const [subscriptions, teams] = await Promise.all([
      readRows(db.collection('subscriptions').where('userId', '==', userId), transaction),
      readRows(db.collection('teams').where('ownerId', '==', userId), transaction),
    ]);
    const otherSubscriptions = subscriptions.filter((subscription) => subscription.id !== id);
    const userPlan = derivePlan([purchase, ...otherSubscriptions], now);
    const { plan, proExpiresAt } = userPlan;

    const subscription = { userId, subscriptionId, receipt, expiresAt, willRenew, verifyAt };
    transaction.set(db.doc(`subscriptions/${id}`), subscription);
    transaction.update(db.doc(`users/${userId}`), stamp(userPlan));
    teams
      .filter((team) => team.plan !== plan || team.proExpiresAt !== proExpiresAt)
      .forEach((team) =>
        transaction.update(db.doc(`teams/${team.id}`), stamp({ plan, proExpiresAt }))
      );
    return userPlan;
  });
}
