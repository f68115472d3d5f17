import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { createDragGuard } from '../../services/dragGuard';
import { playHaptic } from '../../services/haptics';
import { createDragGesture } from './createDragGesture';

/**
 * Recognizes a drag on its children: after a long press by touch, and at once with a mouse.
 * `onLift(node, point)` returns whether there is something to drag at `point`, in the coordinates
 * of `node`. `onMove({ x, y })` gets the translation, as does the shared value `translation`.
 */
export function DragDetector({
  isEnabled = true,
  touchAction = 'pan-y',
  translation,
  style,
  children,
  ...handlers
}) {
  const nodeRef = useRef(null);
  const origin = useSharedValue(null);
  const [session] = useState(createDragSession);

  useLayoutEffect(() => session.update(nodeRef.current, handlers));
  useEffect(() => session.attachGuard(), [session]);

  const gesture = useMemo(
    () => createDragGesture({ isEnabled, origin, translation, ...session.callbacks }),
    [isEnabled, origin, session, translation]
  );

  return (
    <GestureDetector gesture={gesture} touchAction={touchAction}>
      <View ref={nodeRef} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

/** Gives the gesture stable callbacks that reach the latest handlers and switch the guard. */
function createDragSession() {
  const guard = createDragGuard();
  let node = null;
  let handlers = null;

  const callbacks = {
    onLift(point) {
      if (!handlers.onLift(node, point)) return;
      guard.start();
      playHaptic('lift');
    },
    onMove(offset) {
      handlers.onMove(offset);
    },
    onEnd(isReleased) {
      guard.stop();
      if (isReleased) handlers.onRelease();
      else handlers.onCancel();
    },
  };

  return {
    callbacks,
    attachGuard: () => guard.attach(node, () => handlers.onCancel()),
    update(latestNode, latestHandlers) {
      node = latestNode;
      handlers = latestHandlers;
    },
  };
}
