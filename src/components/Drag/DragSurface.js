import { useDragContext } from './DragContext';
import { DragDetector } from './DragDetector';

/**
 * Wraps a list of drag sources inside a DragArea. One gesture serves the whole list, so rows stay
 * cheap to mount, and a drag survives the recycling of the row that it started on.
 */
export function DragSurface({ isEnabled, style, children }) {
  const { controller, translation, finishDrag } = useDragContext();
  return (
    <DragDetector
      isEnabled={isEnabled}
      translation={translation}
      onLift={controller.lift}
      onMove={controller.move}
      onRelease={finishDrag}
      onCancel={controller.cancel}
      style={style}>
      {children}
    </DragDetector>
  );
}
