const EDGE_SIZE = 48;
const MAX_SCROLL_POINTS_PER_MS = 0.9;

export function containsPoint(rect, point) {
  return (
    point.x >= rect.x &&
    point.x <= rect.x + rect.width &&
    point.y >= rect.y &&
    point.y <= rect.y + rect.height
  );
}

/** Returns the rectangle of `node` in the coordinates of `ancestor`. */
export function measureRelativeRect(node, ancestor) {
  const { x, y, width, height } = node.getBoundingClientRect();
  const origin = ancestor.getBoundingClientRect();
  return { x: x - origin.x, y: y - origin.y, width, height };
}

/**
 * Returns the auto-scroll velocity, in points per millisecond, for a pointer at `offset` in a
 * viewport of `viewportSize`: negative near the start, positive near the end, and 0 between.
 */
export function getEdgeScrollVelocity(offset, viewportSize) {
  const edgeSize = Math.min(EDGE_SIZE, viewportSize / 4);
  const getDepth = (distance) => Math.min(1, Math.max(0, 1 - distance / edgeSize)) ** 2;
  return (getDepth(viewportSize - offset) - getDepth(offset)) * MAX_SCROLL_POINTS_PER_MS;
}

/**
 * Returns the gap nearest to `contentY` among the rows `startIndex` to `endIndex`, as the index
 * that an inserted row would take and the gap's offset in the list's content.
 */
export function findInsertionGap(contentY, { startIndex, endIndex }, getLayout) {
  let gap = { index: 0, y: 0 };
  for (let index = startIndex; index <= endIndex; index += 1) {
    const layout = getLayout(index);
    if (!layout) break;
    if (contentY < layout.y + layout.height / 2) return { index, y: layout.y };
    gap = { index: index + 1, y: layout.y + layout.height };
  }
  return gap;
}
