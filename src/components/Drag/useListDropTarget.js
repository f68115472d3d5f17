import { useCallback, useRef } from 'react';

import { findInsertionGap, getEdgeScrollVelocity, measureRelativeRect } from './geometry';

/**
 * Makes a FlashList the content of a DropZone. `resolveTarget` scrolls the list while the pointer
 * is near an edge of the viewport, and returns `{ index, markerY }` for the nearest gap.
 */
export function useListDropTarget() {
  const listRef = useRef(null);
  const viewportRef = useRef(null);

  const resolveTarget = useCallback(({ point, areaNode, elapsedMs }) => {
    const list = listRef.current;
    if (!list?.getLayout(0)) return { index: 0, markerY: 0 };

    const viewport = measureRelativeRect(viewportRef.current, areaNode);
    const pointerY = point.y - viewport.y;
    const scrollOffset = list.getAbsoluteLastScrollOffset();
    const contentTop = list.getFirstItemOffset() - scrollOffset;

    const scrollDistance = getEdgeScrollVelocity(pointerY, viewport.height) * elapsedMs;
    if (scrollDistance !== 0) {
      list.scrollToOffset({ offset: Math.max(0, scrollOffset + scrollDistance), animated: false });
    }

    const visibleIndices = list.computeVisibleIndices();
    const gap = findInsertionGap(pointerY - contentTop, visibleIndices, list.getLayout);
    return { index: gap.index, markerY: Math.round(gap.y + contentTop) };
  }, []);

  return { listRef, viewportRef, resolveTarget };
}
