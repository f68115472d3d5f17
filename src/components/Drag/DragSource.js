import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDragContext } from './DragContext';

/** A view inside a DragSurface that can be lifted. `item` has an `id`. */
export function DragSource({ item, isEnabled = true, style, ...viewProps }) {
  const { controller } = useDragContext();
  const nodeRef = useRef(null);
  const isLifted = useStore(controller.store, (state) => state.lifted?.item.id === item.id);

  function recordPress() {
    if (isEnabled) controller.setPressedSource({ item, node: nodeRef.current });
    return false;
  }

  return (
    <View
      {...viewProps}
      ref={nodeRef}
      collapsable={false}
      onStartShouldSetResponderCapture={recordPress}
      style={[style, isLifted && styles.lifted]}
    />
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0.35 },
});
