import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

// By default a covered screen gets `display: none`. Its lists then measure each row as 0 high,
// render every row and lose their scroll position. This presentation keeps it laid out.
export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

// Each tab change is an entry in the browser's history.
export const TAB_BACK_BEHAVIOR = 'fullHistory';

/**
 * Hides an inactive screen from view and from the keyboard, without changing its layout.
 * With `isLazy`, the screen mounts when it first has the focus.
 */
export function Scene({ isLazy, children }) {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(!isLazy);
  if (isFocused && !isMounted) setIsMounted(true);
  return <View style={[styles.scene, !isFocused && styles.hidden]}>{isMounted && children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
