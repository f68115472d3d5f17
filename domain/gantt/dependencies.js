export const MAX_BLOCKERS = 20;

/** A link counts only while both tasks are in one project and the blocker is out of the Trash. */
export function isActiveLink(task, blocker) {
  return blocker?.projectId === task.projectId && blocker.deletedAt === null;
}

export function isBlocking(task, blocker) {
  return isActiveLink(task, blocker) && blocker.status !== 'done';
}

/**
 * Returns whether `taskId` would end up waiting on itself if it waited on `blockerId`.
 * `readBlockerIds(ids)` resolves to the ids that those tasks wait on.
 */
export async function wouldCreateCycle(taskId, blockerId, readBlockerIds) {
  const visitedIds = new Set();
  let frontierIds = [blockerId];
  while (frontierIds.length > 0) {
    if (frontierIds.includes(taskId)) return true;
    frontierIds.forEach((id) => visitedIds.add(id));
    const nextIds = new Set(await readBlockerIds(frontierIds));
    frontierIds = [...nextIds].filter((id) => !visitedIds.has(id));
  }
  return false;
}
