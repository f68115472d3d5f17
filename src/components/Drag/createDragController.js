import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';

import { containsPoint, measureRelativeRect } from './geometry';

// A pointer that stays within this distance of where it went down has held the item, not moved it.
const HOLD_TOLERANCE = 8;

/**
 * Tracks the drags of one DragArea outside React. Points and rectangles are in the area's
 * coordinates. `store` changes only on lift, on drop and when the drop target changes.
 */
export function createDragController() {
  const store = createStore(() => ({ lifted: null, target: null }));
  const zones = new Map();
  let areaNode = null;
  let pressedSource = null;
  let drag = null;

  function findTarget(elapsedMs) {
    for (const [zoneId, { node, resolveTarget }] of zones) {
      const rect = measureRelativeRect(node, areaNode);
      if (containsPoint(rect, drag.point)) {
        const details = resolveTarget?.({ point: drag.point, areaNode, elapsedMs });
        return { ...details, zoneId };
      }
    }
    return null;
  }

  // Runs on frames, not on pointer events, so that a list keeps scrolling under a still pointer.
  function trackFrame(frameTime) {
    const target = drag.hasMoved ? findTarget(frameTime - (drag.frameTime ?? frameTime)) : null;
    if (!shallow(target, store.getState().target)) store.setState({ target });
    drag.frameTime = frameTime;
    drag.frameId = requestAnimationFrame(trackFrame);
  }

  /** Lifts the pressed source, if any. `surfacePoint` is where the pointer went down. */
  function lift(surfaceNode, surfacePoint) {
    if (!pressedSource || drag) return false;
    const surface = measureRelativeRect(surfaceNode, areaNode);
    const origin = { x: surface.x + surfacePoint.x, y: surface.y + surfacePoint.y };
    drag = { origin, point: origin, hasMoved: false, frameId: requestAnimationFrame(trackFrame) };
    const { item, node } = pressedSource;
    store.setState({ lifted: { item, rect: measureRelativeRect(node, areaNode) } });
    return true;
  }

  function move(translation) {
    if (!drag) return;
    drag.point = { x: drag.origin.x + translation.x, y: drag.origin.y + translation.y };
    drag.hasMoved ||= Math.hypot(translation.x, translation.y) > HOLD_TOLERANCE;
  }

  function cancel() {
    if (!drag) return;
    cancelAnimationFrame(drag.frameId);
    drag = null;
    pressedSource = null;
    store.setState({ lifted: null, target: null });
  }

  /** Ends the drag. Returns `{ item, target, hasMoved }`, or null if nothing was lifted. */
  function release() {
    if (!drag) return null;
    const { hasMoved } = drag;
    const { item } = store.getState().lifted;
    const target = hasMoved ? findTarget(0) : null;
    cancel();
    return { item, target, hasMoved };
  }

  return {
    store,
    lift,
    move,
    cancel,
    release,
    setAreaNode(node) {
      areaNode = node;
      if (!node) cancel();
    },
    setPressedSource(source) {
      pressedSource = source;
    },
    registerZone(zoneId, zone) {
      zones.set(zoneId, zone);
      return () => {
        zones.delete(zoneId);
      };
    },
  };
}
