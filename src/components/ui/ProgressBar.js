import { StyleSheet, View } from 'react-native';

import { useColor } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

/** `progress` runs from 0 to 1. `label` is for screen readers. */
export function ProgressBar({ progress, label, color = 'primary', style }) {
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: useColor('border') }, style]}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: useColor(color) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radius.round, overflow: 'hidden' },
});
