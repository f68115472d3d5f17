import { Refusal } from '../../domain/errors.js';
import { isPro } from '../../domain/plans.js';
import { readRows } from '../core/database.js';
import { queryByMember } from '../teams/teamRecords.js';

/** Coaching is personal, so membership of any Pro team grants it. */
export async function requirePersonalPro({ userId, now }) {
  const teams = await readRows(queryByMember('teams', userId));
  if (!teams.some((team) => isPro(team, now))) {
    throw new Refusal('failed-precondition', 'pro_required', { feature: 'coaching' });
  }
}
