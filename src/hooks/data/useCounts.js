import { useMemo } from 'react';

import { createLiveCounts } from '../../sync/liveQueries';
import { useEngine } from './useEngine';
import { useQuerySnapshot } from './useQuerySnapshot';

/** `{ [getKey(row)]: count }`, without rows whose key is falsy. `getKey` must be stable. */
export function useCounts(entity, getKey) {
  const { view } = useEngine();
  const counts = useMemo(() => createLiveCounts(view, entity, getKey), [view, entity, getKey]);
  return useQuerySnapshot(counts);
}
