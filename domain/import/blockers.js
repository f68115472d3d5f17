import { MAX_BLOCKERS } from '../gantt/dependencies.js';
import { groupBy } from './groupBy.js';
import { keepUnreadValue } from './items.js';

/** The indexes that wait on no cycle, by topological sort. */
function findAcyclicIndexes(blockerLists) {
  const links = blockerLists.flatMap((blockers, index) =>
    blockers.map((blocker) => ({ blocker, index }))
  );
  const linksByBlocker = groupBy(links, ({ blocker }) => blocker);
  const remainingCounts = blockerLists.map((blockers) => blockers.length);
  const acyclicIndexes = new Set(
    [...remainingCounts.keys()].filter((index) => remainingCounts[index] === 0)
  );
  for (const blocker of acyclicIndexes) {
    for (const { index } of linksByBlocker.get(blocker) ?? []) {
      remainingCounts[index] -= 1;
      if (remainingCounts[index] === 0) acyclicIndexes.add(index);
    }
  }
  return acyclicIndexes;
}

/**
 * For each of one project's `items`, the indexes of the items that it waits on. Links that the
 * plan or the app's rules do not allow go to the notes.
 */
export function resolveBlockers(items, { canLink }) {
  const indexesByKey = new Map(items.map((item, index) => [item.key, index]));
  const blockerLists = items.map((item) =>
    [...new Set(item.blockerKeys)].flatMap((key) => indexesByKey.get(key) ?? [])
  );
  const acyclicIndexes = findAcyclicIndexes(blockerLists);

  return blockerLists.map((blockers, index) => {
    const isAllowed = canLink && acyclicIndexes.has(index) && blockers.length <= MAX_BLOCKERS;
    if (isAllowed || blockers.length === 0) return blockers;
    const titles = blockers.map((blocker) => items[blocker].title).join(', ');
    keepUnreadValue(items[index], 'links_in_notes', 'Waits on', titles);
    return [];
  });
}
