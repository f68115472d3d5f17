import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '../../theme/ThemeContext';
import { useDragContext } from './DragContext';

/**
 * A view that accepts drops, outlined while it is the target. The target is `{ zoneId }` plus what
 * `resolveTarget({ point, areaNode, elapsedMs })` returns, which runs on each frame over the zone.
 */
export function DropZone({ zoneId, resolveTarget, outlineStyle, children, ...viewProps }) {
  const { controller } = useDragContext();
  const nodeRef = useRef(null);

  useEffect(
    () => controller.registerZone(zoneId, { node: nodeRef.current, resolveTarget }),
    [controller, resolveTarget, zoneId]
  );

  return (
    <View {...viewProps} ref={nodeRef} collapsable={false}>
      {children}
      <DropOutline zoneId={zoneId} style={outlineStyle} />
    </View>
  );
}

function DropOutline({ zoneId, style }) {
  const { controller } = useDragContext();
  const { colors } = useTheme();
  const isTarget = useStore(controller.store, (state) => state.target?.zoneId === zoneId);
  return isTarget && <View style={[styles.outline, { borderColor: colors.primary }, style]} />;
}

const styles = StyleSheet.create({
  outline: { position: 'absolute', inset: 0, borderWidth: 2, pointerEvents: 'none' },
});
