import { MAX_BLOCKERS } from '../gantt/dependencies.js';
import { groupBy } from '../groupBy.js';
import { joinTitles, keepUnreadValue } from './items.js';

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

function moveLinksToNotes(item, reason, blockers) {
  if (blockers.length > 0) keepUnreadValue(item, reason, 'Waits on', joinTitles(blockers));
}

/**
 * For each of one project's `items`, the indexes of the items that it waits on. Links that the
 * plan or the app's rules do not allow go to the notes, as do those to a blocker outside `items`.
 */
export function resolveBlockers(items, { canLink }) {
  const indexesByItem = new Map(items.map((item, index) => [item, index]));
  const blockerLists = items.map((item) =>
    [...item.blockers].flatMap((blocker) => indexesByItem.get(blocker) ?? [])
  );
  const acyclicIndexes = findAcyclicIndexes(blockerLists);

  return items.map((item, index) => {
    const isValid = acyclicIndexes.has(index) && blockerLists[index].length <= MAX_BLOCKERS;
    const isLinkable = (blocker) => isValid && indexesByItem.has(blocker);
    const linkableBlockers = [...item.blockers].filter(isLinkable);
    const otherBlockers = [...item.blockers].filter((blocker) => !isLinkable(blocker));

    moveLinksToNotes(item, 'links_in_notes', otherBlockers);
    if (canLink) return linkableBlockers.map((blocker) => indexesByItem.get(blocker));
    moveLinksToNotes(item, 'links_need_pro', linkableBlockers);
    return [];
  });
}
