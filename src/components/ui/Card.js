import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

export function Card({ onPress, label, style, ...otherProps }) {
  const { colors, shadows } = useTheme();
  const cardStyle = [
    styles.card,
    shadows.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  if (!onPress) return <View aria-label={label} style={cardStyle} {...otherProps} />;
  return <Touchable label={label} onPress={onPress} style={cardStyle} {...otherProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.gutter, borderWidth: 1, borderRadius: radius.card },
});
