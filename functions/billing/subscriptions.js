import { derivePlan, getNextVerificationTime } from '../../domain/billing/subscriptions.js';
import { Refusal } from '../../domain/errors.js';
import { copyTeamPlan } from '../account/copyTeamPlan.js';
import { db, readRow, readRows, stampFields } from '../core/database.js';
import { hashSecret } from '../core/secrets.js';

// An unchanged team is skipped, because each write triggers a copy to all of its projects.
function writeTeamPlans(transaction, teams, { plan, proExpiresAt }) {
  for (const team of teams) {
    if (team.plan === plan && team.proExpiresAt === proExpiresAt) continue;
    transaction.update(db.doc(`teams/${team.id}`), stampFields({ plan, proExpiresAt }));
  }
}

/**
 * Binds the verified `purchase` to `userId` and writes the resulting plan to the user and to the
 * teams that they own, in one transaction. Returns that plan.
 */
export async function recordPurchase({ userId, receipt, purchase }, now) {
  const { subscriptionId, expiresAt, willRenew } = purchase;
  const id = hashSecret(subscriptionId);
  const verifyAt = getNextVerificationTime(expiresAt, now);
  const subscription = { userId, subscriptionId, receipt, expiresAt, willRenew, verifyAt };
  const userSubscriptions = db.collection('subscriptions').where('userId', '==', userId);
  const candidateTeams = await readRows(db.collection('teams').where('ownerId', '==', userId));

  const recordedPlan = await db.runTransaction(async (transaction) => {
    const [stored, subscriptions, teams] = await Promise.all([
      readRow(`subscriptions/${id}`, transaction),
      readRows(userSubscriptions, transaction),
      Promise.all(candidateTeams.map((team) => readRow(`teams/${team.id}`, transaction))),
    ]);
    if (stored && stored.userId !== userId) throw new Refusal('already-exists', 'receipt_in_use');

    const userPlan = derivePlan([purchase, ...subscriptions.filter((row) => row.id !== id)], now);
    const ownedTeams = teams.filter((team) => team?.ownerId === userId);
    transaction.set(db.doc(`subscriptions/${id}`), subscription);
    transaction.update(db.doc(`users/${userId}`), stampFields(userPlan));
    writeTeamPlans(transaction, ownedTeams, userPlan);
    return userPlan;
  });

  // The team trigger also copies the plan, but the buyer returns to the feature before it runs.
  await Promise.all(candidateTeams.map((team) => copyTeamPlan(team.id)));
  return recordedPlan;
}
