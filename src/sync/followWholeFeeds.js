/** Mirrors small queries whole, and calls `onCurrent` once all are. Returns a stop function. */
export function followWholeFeeds(feeds, { remote, copy, onCurrent, ...handlers }) {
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
    remote.listen(feed, { ...handlers, onChange: (change) => handleChange(feed, change) })
  );
  return () => stopFunctions.forEach((stop) => stop());
}
