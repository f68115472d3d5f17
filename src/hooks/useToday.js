import { useMemo } from 'react';

import { toDay } from '../../domain/days';
import { useNow } from './data/useNow';
import { useProfile } from './data/useProfile';

/** Returns the current day ('YYYY-MM-DD') in the profile's time zone. */
export function useToday() {
  const now = useNow();
  const { timezone } = useProfile();
  return useMemo(() => toDay(now, timezone), [now, timezone]);
}
