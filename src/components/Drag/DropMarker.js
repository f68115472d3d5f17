import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDragContext } from './DragContext';

const MARKER_HEIGHT = 3;

/** The line in a list's viewport at which the lifted item would land. */
export function DropMarker({ zoneId, color }) {
  const { controller } = useDragContext();
  const markerY = useStore(controller.store, ({ target }) =>
    target?.zoneId === zoneId ? target.markerY : undefined
  );
  if (markerY === undefined) return null;

  const top = Math.max(0, markerY - MARKER_HEIGHT / 2);
  return <View testID="drop-marker" style={[styles.marker, { top, backgroundColor: color }]} />;
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    left: 4,
    right: 4,
    height: MARKER_HEIGHT,
    borderRadius: MARKER_HEIGHT,
    pointerEvents: 'none',
  },
});
