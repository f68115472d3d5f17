import { DAY_MS } from '../../domain/days';
import { RETENTION_MS } from '../../domain/limits';

// `updatedAt` is the time of a write's request, so it can commit after one with a later value.
const CURSOR_OVERLAP_MS = 30_000;
// An older cursor may have missed tombstones that the server has purged since.
const MAX_CURSOR_AGE_MS = RETENTION_MS - DAY_MS;
// The SDK keeps a listener's whole result in memory, beside the copy.
const LISTENER_ROW_LIMIT = 500;

/**
 * Mirrors a feed from its cursor, after fetching it whole if it has no usable one.
 * `startTime` is a server time that has already passed. `onProgress` gets the number of rows
 * fetched so far, then null. `onCurrent` is called once the copy has caught up.
 * Returns a function that stops it.
 */
export function followIncrementalFeed(feed, options) {
  const { remote, copy, copyStore, startTime, onProgress, onCurrent, onError } = options;
  const { key, entity, scope } = feed;
  const scopeFilter = [scope.field, '==', scope.value];
  let isStopped = false;
  let stopListener;
  let latestUpdate;
  let hasBeenFull = false;
  let gapFetch = Promise.resolve();

  function removeFromScope(ids) {
    if (ids.size === 0) return;
    copy.removeWhere(entity, (row) => ids.has(row.id) && row[scope.field] === scope.value);
  }

  /** Resolves to false if the feed was stopped first. */
  async function fetchPages(query, onPage) {
    let page;
    do {
      page = await remote.fetchPage(
        { entity, where: [scopeFilter], ...query },
        page?.nextPageToken
      );
      if (isStopped) return false;
      copy.putRows(entity, page.rows);
      onPage?.(page.rows);
    } while (page.nextPageToken);
    return true;
  }

  async function fetchAllRows() {
    const heldRows = copy.getRows(entity).filter((row) => row[scope.field] === scope.value);
    const missingIds = new Set(heldRows.map((row) => row.id));
    let rowCount = 0;
    onProgress?.(rowCount);
    const isComplete = await fetchPages({ orderBy: feed.pageOrder }, (rows) => {
      rows.forEach((row) => missingIds.delete(row.id));
      rowCount += rows.length;
      if (rowCount > 0) onProgress?.(rowCount);
    });
    if (!isComplete) return;
    removeFromScope(missingIds);
    copyStore.setCursor(key, startTime);
    onProgress?.(null);
  }

  // A listener holds only the latest rows. `isFull` says that it has reached that limit, and
  // `hasGap` that more rows changed at once than it holds, as in an import.
  async function handleChange({ rows, removedIds, isFirst, isFull, hasGap }) {
    copy.putRows(entity, rows);
    if (!isFull) removeFromScope(new Set(removedIds));
    hasBeenFull ||= isFull;

    const gapQuery = { updatedAfter: latestUpdate - 1 };
    latestUpdate = rows.reduce((latest, row) => Math.max(latest, row.updatedAt), latestUpdate);
    if (hasGap) gapFetch = gapFetch.then(() => fetchPages(gapQuery));
    if (hasBeenFull) await gapFetch;
    if (isStopped) return;

    // A full listener can miss a write that commits late, so the next connection reads this span.
    const cursor = hasBeenFull ? startTime : Math.max(startTime, latestUpdate);
    if (cursor > copyStore.getCursor(key)) copyStore.setCursor(key, cursor);
    if (isFirst) onCurrent?.();
  }

  const handleError = (error) => isStopped || onError(error);

  async function start() {
    const isCursorUsable = startTime - copyStore.getCursor(key) < MAX_CURSOR_AGE_MS;
    if (!isCursorUsable) await fetchAllRows();
    if (isStopped) return;
    latestUpdate = copyStore.getCursor(key) - CURSOR_OVERLAP_MS;
    stopListener = remote.listen(
      { entity, where: [scopeFilter], updatedAfter: latestUpdate, limit: LISTENER_ROW_LIMIT },
      { onChange: (change) => handleChange(change).catch(handleError), onError }
    );
  }

  start().catch(handleError);
  return () => {
    isStopped = true;
    stopListener?.();
  };
}
