import { Gesture, PointerType } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

const LONG_PRESS_MS = 300;
const MOUSE_DRAG_DISTANCE = 5;

/** `origin` and `translation` are shared values; the callbacks run on the JavaScript thread. */
export function createDragGesture({ isEnabled, origin, translation, onLift, onMove, onEnd }) {
  // The event's own translation starts at activation, a few points from where the pointer went down.
  function trackPointer(event) {
    'worklet';
    const { absoluteX, absoluteY } = origin.get();
    const offset = { x: event.absoluteX - absoluteX, y: event.absoluteY - absoluteY };
    translation?.set(offset);
    scheduleOnRN(onMove, offset);
  }

  const createPan = () =>
    Gesture.Pan()
      .enabled(isEnabled)
      .maxPointers(1)
      .onBegin(({ x, y, absoluteX, absoluteY }) => {
        'worklet';
        origin.set({ x, y, absoluteX, absoluteY });
      })
      .onStart((event) => {
        'worklet';
        // Browsers report a held Enter key as a pointer.
        if (event.pointerType === PointerType.KEY) return;
        scheduleOnRN(onLift, origin.get());
        trackPointer(event);
      })
      .onUpdate(trackPointer)
      .onEnd((event, isReleased) => {
        'worklet';
        scheduleOnRN(onEnd, isReleased);
      });

  const touchPan = createPan().activateAfterLongPress(LONG_PRESS_MS);
  const mousePan = createPan()
    .minDistance(MOUSE_DRAG_DISTANCE)
    .onTouchesDown((event, stateManager) => {
      'worklet';
      if (event.pointerType !== PointerType.MOUSE) stateManager.fail();
    });
  return Gesture.Race(touchPan, mousePan);
}
