import { useMemo } from 'react';

import { describeDeadline } from '../locales/describeDeadline';
import { useNow } from './data/useNow';
import { useProfile } from './data/useProfile';

export function useDeadlineLabel(task) {
  const now = useNow();
  const { timezone } = useProfile();
  return useMemo(() => describeDeadline(task, now, timezone), [task, now, timezone]);
}
