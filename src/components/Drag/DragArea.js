import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { playHaptic } from '../../services/haptics';
import { createDragController } from './createDragController';
import { DragContext } from './DragContext';
import { DragPreview } from './DragPreview';

/**
 * The common ancestor of drag surfaces and drop zones.
 * Calls `onDrop(item, target)` for a release over a zone, and `onHold(item)` for a release in place.
 */
export function DragArea({ renderPreview, onDrop, onHold, style, children }) {
  const [controller] = useState(createDragController);
  const translation = useSharedValue({ x: 0, y: 0 });
  const handlersRef = useRef(null);

  useLayoutEffect(() => {
    handlersRef.current = { onDrop, onHold };
  });

  const context = useMemo(() => {
    function finishDrag() {
      const result = controller.release();
      if (result?.target) {
        playHaptic('drop');
        handlersRef.current.onDrop(result.item, result.target);
      } else if (result && !result.hasMoved) {
        handlersRef.current.onHold?.(result.item);
      }
    }
    return { controller, translation, finishDrag };
  }, [controller, translation]);

  // The capture phase reaches the area before any source, so a press elsewhere lifts nothing.
  function clearPressedSource() {
    controller.setPressedSource(null);
    return false;
  }

  const { setAreaNode } = controller;
  return (
    <DragContext value={context}>
      <View
        ref={setAreaNode}
        collapsable={false}
        onStartShouldSetResponderCapture={clearPressedSource}
        style={style}>
        {children}
        <DragPreview renderPreview={renderPreview} />
      </View>
    </DragContext>
  );
}
