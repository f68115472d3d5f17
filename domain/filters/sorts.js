const LAST = Number.MAX_SAFE_INTEGER;

export const SORTS = ['deadline', 'updated', 'owner'];

/** Open tasks before completed ones; within each, earliest first and no deadline last. */
export function compareByDeadline(first, second) {
  return (
    Number(first.status === 'done') - Number(second.status === 'done') ||
    (first.deadline ?? LAST) - (second.deadline ?? LAST) ||
    first.quadrant - second.quadrant
  );
}

function compareByUpdateTime(first, second) {
  return (second.updatedAt ?? LAST) - (first.updatedAt ?? LAST);
}

/** `ownerIds` lists people in display order. Tasks with no owner sort after all of them. */
export function createTaskComparator(sort, ownerIds) {
  if (sort === 'updated') return compareByUpdateTime;
  if (sort === 'deadline') return compareByDeadline;
  const ranks = new Map(ownerIds.map((ownerId, index) => [ownerId, index]));
  const getRank = (task) => ranks.get(task.ownerId) ?? LAST;
  return (first, second) => getRank(first) - getRank(second) || compareByDeadline(first, second);
}
