import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

export function SettingsGroup({ title, footer, children, style }) {
  const { colors } = useTheme();
  const dividerStyle = { borderTopWidth: 1, borderTopColor: colors.border };
  return (
    <View style={[styles.group, style]}>
      {Boolean(title) && (
        <Text role="heading" aria-level={2} variant="label" color="muted" style={styles.caption}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && dividerStyle}>
            {row}
          </View>
        ))}
      </Card>
      {Boolean(footer) && (
        <Text variant="meta" color="muted" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md, marginTop: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  card: { padding: 0, overflow: 'hidden' },
});
