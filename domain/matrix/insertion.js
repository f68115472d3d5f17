/**
 * Returns the id of the task that precedes `movedId` once it is inserted at the gap `index` of
 * `visibleTasks`: null for the top, and undefined if the task would stay where it is.
 */
export function findPredecessorId(visibleTasks, movedId, index) {
  const previous = visibleTasks[Math.min(index, visibleTasks.length) - 1];
  const next = visibleTasks[Math.max(index, 0)];
  if (previous?.id === movedId || next?.id === movedId) return undefined;
  return previous?.id ?? null;
}
