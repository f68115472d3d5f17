import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

export function ChipRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  // The touch target around each chip separates the lines.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
});
