import { DAY_MS } from '../../domain/days';
import { RETENTION_MS } from '../../domain/limits';

// `updatedAt` is the time of a write's request, so it can commit after one with a later value.
const CURSOR_OVERLAP_MS = 30_000;
// An older cursor may have missed tombstones that the server has purged since.
const MAX_CURSOR_AGE_MS = RETENTION_MS - DAY_MS;

/** Mirrors small queries whole, and calls `onCurrent` once all are. Returns a stop function. */
export function followWholeFeeds(feeds, { remote, copy, onCurrent, onError }) {
  let remainingFeedCount = feeds.length;

  function handleChange({ entity }, { rows, removedIds, isFirst }) {
    const ids = new Set(rows.map((row) => row.id));
    copy.putRows(entity, rows);
    copy.removeWhere(entity, ({ id }) => (isFirst ? !ids.has(id) : removedIds.includes(id)));
    if (!isFirst) return;
    remainingFeedCount -= 1;
    if (remainingFeedCount === 0) onCurrent();
  }

  const stopFunctions = feeds.map((feed) =>
    remote.listen(feed, { onError, onChange: (change) => handleChange(feed, change) })
  );
  return () => stopFunctions.forEach((stop) => stop());
}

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

  function removeFromScope(ids) {
    if (ids.size === 0) return;
    copy.removeWhere(entity, (row) => ids.has(row.id) && row[scope.field] === scope.value);
  }

  async function fetchAllRows() {
    const heldRows = copy.getRows(entity).filter((row) => row[scope.field] === scope.value);
    const missingIds = new Set(heldRows.map((row) => row.id));
    const query = { entity, where: [scopeFilter], orderBy: feed.pageOrder };
    let rowCount = 0;
    let page;
    do {
      onProgress?.(rowCount);
      page = await remote.fetchPage(query, page?.nextPageToken);
      if (isStopped) return;
      copy.putRows(entity, page.rows);
      page.rows.forEach((row) => missingIds.delete(row.id));
      rowCount += page.rows.length;
    } while (page.nextPageToken);
    removeFromScope(missingIds);
    copyStore.setCursor(key, startTime);
    onProgress?.(null);
  }

  function handleChange({ rows, removedIds, isFirst }) {
    copy.putRows(entity, rows);
    removeFromScope(new Set(removedIds));
    const cursor = rows.reduce((latest, row) => Math.max(latest, row.updatedAt), startTime);
    if (cursor > copyStore.getCursor(key)) copyStore.setCursor(key, cursor);
    if (isFirst) onCurrent?.();
  }

  async function start() {
    const isCursorUsable = startTime - copyStore.getCursor(key) < MAX_CURSOR_AGE_MS;
    if (!isCursorUsable) await fetchAllRows();
    if (isStopped) return;
    const updatedAfter = copyStore.getCursor(key) - CURSOR_OVERLAP_MS;
    const query = { entity, where: [scopeFilter], updatedAfter };
    stopListener = remote.listen(query, { onChange: handleChange, onError });
  }

  start().catch((error) => isStopped || onError(error));
  return () => {
    isStopped = true;
    stopListener?.();
  };
}
