// A renumbered run keeps at least 2^10 representable positions between neighbours.
const MIN_RELATIVE_STEP = Number.EPSILON * 2 ** 10;

export function compareByPosition(a, b) {
  if (a.position !== b.position) return a.position - b.position;
  if (a.id === b.id) return 0;
  return a.id < b.id ? -1 : 1;
}

/** Newer tasks sort first, and no writer has to read the cell to place one. */
export function getDefaultPosition(createdAt) {
  return -createdAt;
}

/** `count` ascending positions between two optional bounds, or null if they do not fit. */
function spreadPositions(lower, upper, count) {
  const start = lower ?? (upper ?? count + 1) - count - 1;
  const end = upper ?? start + count + 1;
  const step = (end - start) / (count + 1);
  const positions = Array.from({ length: count }, (_, index) => start + step * (index + 1));

  if (count === 1) return positions[0] > start && positions[0] < end ? positions : null;
  const isBounded = lower !== undefined && upper !== undefined;
  const minStep = Math.max(Math.abs(start), Math.abs(end), 1) * MIN_RELATIVE_STEP;
  return !isBounded || step >= minStep ? positions : null;
}

/**
 * The position updates that put `movedId` directly after `afterId` (null for the top).
 * `sortedTasks` is the whole target cell, hidden tasks included. The result is one midpoint,
 * unless the gap has run out: then the nearest neighbours are renumbered too.
 */
export function planPlacement(sortedTasks, movedId, afterId) {
  const others = sortedTasks.filter((task) => task.id !== movedId);
  const insertIndex = others.findIndex((task) => task.id === afterId) + 1;

  for (let radius = 0; ; radius = radius * 2 + 1) {
    const startIndex = Math.max(insertIndex - radius, 0);
    const endIndex = Math.min(insertIndex + radius, others.length);
    const ids = others.slice(startIndex, endIndex).map((task) => task.id);
    ids.splice(insertIndex - startIndex, 0, movedId);

    const lower = others[startIndex - 1]?.position;
    const positions = spreadPositions(lower, others[endIndex]?.position, ids.length);
    if (positions) return ids.map((id, index) => ({ id, position: positions[index] }));
  }
}
