import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';
import { Text } from './Text';

const MAX_COUNT = 99;

export function CountBadge({ count, style }) {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }, style]}>
      <Text variant="label" color="onPrimary" align="center" maxFontSizeMultiplier={1.3}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 19, paddingHorizontal: 5, paddingVertical: 2, borderRadius: radius.round },
});
