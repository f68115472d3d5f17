import { useDeferredValue, useMemo } from 'react';

/** Returns the first `initialRowCount` of `rows` on mount, then all of them in a deferred render. */
export function useDeferredRows(rows, initialRowCount) {
  const limit = useDeferredValue(Infinity, initialRowCount);
  return useMemo(() => (rows.length > limit ? rows.slice(0, limit) : rows), [limit, rows]);
}
