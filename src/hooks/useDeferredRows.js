import { useDeferredValue, useMemo } from 'react';

// Fills a viewport of 1,900 points with the shortest rows.
export const INITIAL_ROW_COUNT = 40;

/**
 * Returns the first INITIAL_ROW_COUNT of `rows` on mount, then all of them in a deferred render.
 * FlashList lays out every item of its data on each of the measuring passes before its first paint.
 */
export function useDeferredRows(rows) {
  const limit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  return useMemo(() => (rows.length > limit ? rows.slice(0, limit) : rows), [limit, rows]);
}
