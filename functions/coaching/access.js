import { Refusal } from '../../domain/errors.js';
import { isPro } from '../../domain/plans.js';
import { db, readRows } from '../core/database.js';

/** Coaching is personal, so membership of any Pro team grants it. */
export async function requirePersonalPro({ userId, now }) {
  const teams = await readRows(db.collection('teams').where('memberIds', 'array-contains', userId));
  if (!teams.some((team) => isPro(team, now))) {
    throw new Refusal('failed-precondition', 'pro_required', { feature: 'coaching' });
  }
}
