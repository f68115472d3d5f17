import { Refusal } from '../../domain/errors.js';
import { getPlanLimits } from '../../domain/plans.js';
import { db, readRow, stampFields } from '../core/database.js';

/** Returns the team if `userId` is a member of it, or its owner when `role` is 'owner'. */
export async function requireTeam(teamId, { userId }, { role = 'member', transaction } = {}) {
  const team = await readRow(`teams/${teamId}`, transaction);
  if (!team?.memberIds.includes(userId)) throw new Refusal('permission-denied', 'no_access');
  if (role === 'owner' && team.ownerId !== userId)
    throw new Refusal('permission-denied', 'read_only');
  return team;
}

/** Replaces the whole document, so `team` must derive from a read in the same transaction. */
export function writeTeam(transaction, team) {
  transaction.set(db.doc(`teams/${team.id}`), stampFields(team));
}

/** `collectionName` is 'projects' or 'teams'. */
export function queryByMember(collectionName, userId) {
  return db.collection(collectionName).where('memberIds', 'array-contains', userId);
}

export function createMemberLimitRefusal(team, reason, now) {
  return new Refusal('resource-exhausted', reason, { limit: getPlanLimits(team, now).memberCount });
}
