import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useDragContext } from './DragContext';

// Smaller than its row and translucent, so that the drop marker shows around and through it.
const LIFTED_SCALE = 0.9;

/** The floating copy of the lifted item. It follows the pointer on the UI thread. */
export function DragPreview({ renderPreview }) {
  const { controller, translation } = useDragContext();
  const lifted = useStore(controller.store, (state) => state.lifted);
  const followStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: LIFTED_SCALE }] };
  });
  const rect = lifted?.rect;

  return (
    <Animated.View
      aria-hidden
      style={[
        styles.preview,
        rect && { left: rect.x, top: rect.y, width: rect.width },
        followStyle,
      ]}
      testID={lifted ? 'drag-preview' : undefined}>
      {lifted && renderPreview(lifted.item)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', opacity: 0.85, pointerEvents: 'none' },
});
