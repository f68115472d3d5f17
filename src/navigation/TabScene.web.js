import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

/** Takes an inactive tab out of the keyboard's focus order, and keeps its scroll position. */
export function TabScene({ children }) {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
