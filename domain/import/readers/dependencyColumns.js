import { groupBy } from '../../groupBy.js';
import { toSingleLine } from '../../text/plainText.js';
import { keepUnreadValue, splitList } from '../items.js';
import { assertWithinLimit, MAX_DEPENDENCY_COUNT } from '../limits.js';

// Bounds the search for a title that itself contains separators.
const MAX_TITLE_PART_COUNT = 8;

const joinParts = (parts) => parts.join(', ');
// Re-saving a file can change its spaces, and write the id 103 as 103.0.
const normalizePart = (part) => toSingleLine(part).replace(/^(\d+)\.0$/, '$1');

/** Maps each title and key that only one of `items` has to that item. A key overrides a title. */
function indexByName(items) {
  const groups = ['title', 'key'].flatMap((field) => [
    ...groupBy(items, (item) => joinParts(splitList(item[field]).map(normalizePart))),
  ]);
  const uniqueGroups = groups.filter(([, matches]) => matches.length === 1);
  return new Map(uniqueGroups.map(([name, [item]]) => [name, item]));
}

/** Looks up `parts`, keeping together the longest run of them that names an item. */
function resolveParts(parts, itemsByName) {
  const normalizedParts = parts.map(normalizePart);
  const findItem = (start, end) => itemsByName.get(joinParts(normalizedParts.slice(start, end)));
  const linkedItems = [];
  const unknownNames = [];
  let start = 0;
  while (start < parts.length) {
    let end = Math.min(parts.length, start + MAX_TITLE_PART_COUNT);
    while (end > start + 1 && !findItem(start, end)) end -= 1;
    const item = findItem(start, end);
    if (item) linkedItems.push(item);
    else unknownNames.push(parts[start]);
    start = end;
  }
  return { linkedItems, unknownNames };
}

/** Fills the `blockers` of `items` from the cells of `records`, which are in the same order. */
export function readDependencyColumns(items, records) {
  const rows = records.map(({ values }) => [values.blockedBy, values.blocking].map(splitList));
  const partCount = rows.flat().reduce((sum, parts) => sum + parts.length, 0);
  if (partCount === 0) return;
  assertWithinLimit(partCount, MAX_DEPENDENCY_COUNT, 'too_many_dependencies');
  const itemsByName = indexByName(items);

  function readLinkedItems(item, label, parts) {
    const { linkedItems, unknownNames } = resolveParts(parts, itemsByName);
    if (unknownNames.length > 0) {
      keepUnreadValue(item, 'unknown_dependency', label, joinParts(unknownNames));
    }
    return linkedItems;
  }

  items.forEach((item, index) => {
    const [blockedBy, blocking] = rows[index];
    for (const blocker of readLinkedItems(item, 'Waits on', blockedBy)) item.blockers.add(blocker);
    for (const dependent of readLinkedItems(item, 'Blocks', blocking)) dependent.blockers.add(item);
  });
}
