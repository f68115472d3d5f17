import { isPro } from '../../../domain/plans';
import { useNow } from '../data/useNow';
import { useRows } from '../data/useRows';

const hasProPlan = (team) => team.plan === 'pro';
const compareByExpiry = (a, b) => b.proExpiresAt - a.proExpiresAt;

/** Personal Pro features follow any Pro team that the user is in. */
export function useHasPersonalPro() {
  const [latestTeam] = useRows('team', hasProPlan, compareByExpiry);
  return isPro(latestTeam, useNow());
}
