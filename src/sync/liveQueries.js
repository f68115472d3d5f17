// Past this many updated rows, sorting afresh is quicker than inserting one by one.
const MAX_INCREMENTAL_UPDATE_COUNT = 50;

/** A `useSyncExternalStore` source that is built once, then patched with each table update. */
function createLiveQuery(tables, entity, { build, patch }) {
  let result;
  let revision = null;

  return {
    getSnapshot() {
      if (revision !== tables.getRevision(entity)) {
        result = build(tables.getRows(entity));
        revision = tables.getRevision(entity);
      }
      return result;
    },

    subscribe: (onChange) =>
      tables.subscribe((updatedEntity, updates) => {
        if (updatedEntity !== entity) return;
        const isNextRevision = revision === tables.getRevision(entity) - 1;
        if (isNextRevision && updates.length <= MAX_INCREMENTAL_UPDATE_COUNT) {
          result = patch(result, updates);
          revision += 1;
        }
        onChange(updates);
      }),
  };
}

function findInsertionIndex(sortedRows, row, compare) {
  let low = 0;
  let high = sortedRows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (compare(sortedRows[middle], row) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The rows that pass `filter`, sorted. The array keeps its identity until one of them changes. */
export function createLiveList(tables, entity, filter = () => true, compare = () => 0) {
  const compareWithTies = (a, b) => compare(a, b) || (a.id < b.id ? -1 : 1);

  return createLiveQuery(tables, entity, {
    build: (rows) => rows.filter((row) => filter(row)).sort(compareWithTies),
    patch(rows, updates) {
      let patched = rows;
      for (const { before, after } of updates) {
        const oldIndex = before ? patched.indexOf(before) : -1;
        const isIncluded = Boolean(after && filter(after));
        if (oldIndex === -1 && !isIncluded) continue;
        if (patched === rows) patched = rows.slice();
        if (oldIndex !== -1) patched.splice(oldIndex, 1);
        if (isIncluded)
          patched.splice(findInsertionIndex(patched, after, compareWithTies), 0, after);
      }
      return patched;
    },
  });
}

/** Row counts by `getKey(row)`. A row with a falsy key is not counted. */
export function createLiveCounts(tables, entity, getKey) {
  function addCount(counts, row, amount) {
    const key = row && getKey(row);
    if (key) counts[key] = (counts[key] ?? 0) + amount;
  }

  return createLiveQuery(tables, entity, {
    build(rows) {
      const counts = {};
      rows.forEach((row) => addCount(counts, row, 1));
      return counts;
    },
    patch(counts, updates) {
      const toKey = (row) => (row && getKey(row)) || null;
      const recounted = updates.filter(({ before, after }) => toKey(before) !== toKey(after));
      if (recounted.length === 0) return counts;
      const patched = { ...counts };
      for (const { before, after } of recounted) {
        addCount(patched, before, -1);
        addCount(patched, after, 1);
      }
      return patched;
    },
  });
}
