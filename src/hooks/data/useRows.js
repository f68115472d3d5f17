import { useMemo } from 'react';

import { createLiveList } from '../../sync/liveQueries';
import { useEngine } from './useEngine';
import { useQuerySnapshot } from './useQuerySnapshot';

/** Includes soft-deleted rows. A new `filter` or `compare` function rebuilds the list. */
export function useRows(entity, filter, compare) {
  const { view } = useEngine();
  const list = useMemo(
    () => createLiveList(view, entity, filter, compare),
    [view, entity, filter, compare]
  );
  return useQuerySnapshot(list);
}
