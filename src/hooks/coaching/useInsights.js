import { useCallback, useMemo } from 'react';

import { isCompletedBy, listInsights } from '../../../domain/coaching/insights';
import { useAccount } from '../data/useAccount';
import { useProfile } from '../data/useProfile';
import { useRows } from '../data/useRows';
import { useToday } from '../useToday';

const compareByCompletion = (a, b) => a.completedAt - b.completedAt;

export function useInsights() {
  const { userId } = useAccount();
  const { timezone: timeZone, weekStart } = useProfile();
  const today = useToday();
  const isOwnCompletion = useCallback((task) => isCompletedBy(task, userId), [userId]);
  const tasks = useRows('task', isOwnCompletion, compareByCompletion);
  return useMemo(
    () => listInsights(tasks, { today, timeZone, weekStart }),
    [tasks, today, timeZone, weekStart]
  );
}
