import { getDayEnd, getDayStart } from '../days.js';

// A query stores the name of a relative range, so that a saved "this week" stays this week.
export const DEADLINE_RANGES = [
  'overdue',
  'today',
  'thisWeek',
  'next7Days',
  'thisMonth',
  'none',
  'custom',
];

/**
 * Matches tasks due from the day `from` to the day `to`, inclusive, for a reader in `timeZone`.
 * Either bound is optional. The bounds are converted once, so no task needs a zone conversion.
 */
export function createDueRangeFilter({ from, to }, timeZone) {
  const start = from ? getDayStart(from, timeZone) : -Infinity;
  const end = to ? getDayEnd(to, timeZone) : Infinity;
  return ({ dueDay, deadline }) => {
    if (deadline === null) return false;
    if (dueDay) return (!from || dueDay >= from) && (!to || dueDay <= to);
    return deadline >= start && deadline <= end;
  };
}
