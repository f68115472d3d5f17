import { groupBy } from '../../groupBy.js';
import { keepUnreadValue, splitList } from '../items.js';

// Bounds the search for a title that itself contains separators.
const MAX_TITLE_PART_COUNT = 8;

const joinParts = (parts) => parts.join(', ');
// Re-saving a file can change its spaces, and write the id 103 as 103.0.
const normalizeName = (name) =>
  joinParts(splitList(name))
    .replace(/\s+/g, ' ')
    .replace(/^(\d+)\.0$/, '$1');

/** Returns `findItem(name)`: the only one of `items` with that key or title, or undefined. */
function createItemLookup(items) {
  const indexes = [
    groupBy(items, (item) => normalizeName(item.key)),
    groupBy(items, (item) => normalizeName(item.title)),
  ];
  return (name) =>
    indexes
      .map((index) => index.get(normalizeName(name)))
      .find((matches) => matches?.length === 1)?.[0];
}

/** Splits `text` into names, keeping together the longest run of parts that names an item. */
function splitNames(text, findItem) {
  const parts = splitList(text);
  const names = [];
  let start = 0;
  while (start < parts.length) {
    let end = Math.min(parts.length, start + MAX_TITLE_PART_COUNT);
    while (end > start + 1 && !findItem(joinParts(parts.slice(start, end)))) end -= 1;
    names.push(joinParts(parts.slice(start, end)));
    start = end;
  }
  return names;
}

/** Fills the `blockers` of `items` from the cells of `records`, which are in the same order. */
export function readDependencyColumns(items, records) {
  if (!records.some(({ values }) => values.blockedBy || values.blocking)) return;
  const findItem = createItemLookup(items);

  function readLinkedItems(item, label, text) {
    const names = splitNames(text, findItem);
    const unknownNames = joinParts(names.filter((name) => !findItem(name)));
    if (unknownNames) keepUnreadValue(item, 'unknown_dependency', label, unknownNames);
    return names.flatMap((name) => findItem(name) ?? []);
  }

  items.forEach((item, index) => {
    const { blockedBy, blocking } = records[index].values;
    for (const blocker of readLinkedItems(item, 'Waits on', blockedBy)) item.blockers.add(blocker);
    for (const dependent of readLinkedItems(item, 'Blocks', blocking)) dependent.blockers.add(item);
  });
}
