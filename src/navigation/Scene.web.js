import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

// By default a covered screen gets `display: none`. Its lists then measure each row as 0 high,
// render every row and lose their scroll position. This presentation keeps it laid out.
export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

// Each tab change is an entry in the browser's history.
export const TAB_BACK_BEHAVIOR = 'fullHistory';

/** Hides an inactive screen from view and from the keyboard, without changing its layout. */
export function Scene({ children }) {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
