import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, radius, spacing } from '../../theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

export function FieldBox({
  label,
  accessibilityLabel,
  value,
  placeholder,
  trailing,
  children,
  style,
  ...cardProps
}) {
  return (
    <Card label={accessibilityLabel} style={[styles.box, style]} {...cardProps}>
      <View style={styles.content}>
        <Text variant="label" color="muted">
          {label}
        </Text>
        {children ?? (
          <Text variant="bodyLarge" color={value ? 'text' : 'muted'}>
            {value || placeholder}
          </Text>
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.task,
  },
  content: { flex: 1, gap: spacing.xs },
  trailing: { justifyContent: 'center' },
});
