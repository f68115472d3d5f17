import { useMemo } from 'react';

import { createTaskFilter } from '../../../domain/filters/taskQuery';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useToday } from '../useToday';

/** Returns a stable predicate for the filters of `query`. */
export function useQueryFilter(query) {
  const { timezone: timeZone, weekStart } = useProfile();
  const today = useToday();
  const currentTime = useNow();
  // A new predicate refilters every task, and only 'overdue' needs a new one each minute.
  const now = query.deadlineRange === 'overdue' ? currentTime : null;
  return useMemo(
    () => createTaskFilter(query, { now, today, timeZone, weekStart }),
    [query, now, today, timeZone, weekStart]
  );
}
