import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

export function EmptyState({
  icon,
  title,
  message,
  actionLabel,
  onAction,
  isCompact,
  style,
  children,
}) {
  const { colors } = useTheme();
  const circleSize = isCompact ? 56 : 96;
  return (
    <View style={[styles.container, !isCompact && styles.spacious, style]}>
      <View
        style={[
          styles.circle,
          { width: circleSize, height: circleSize, backgroundColor: colors.soft },
        ]}>
        <Icon name={icon} size={isCompact ? 24 : 40} color="link" />
      </View>
      {Boolean(title) && (
        <Text variant={isCompact ? 'card' : 'section'} style={styles.text}>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text color="muted" style={styles.text}>
          {message}
        </Text>
      )}
      {Boolean(actionLabel && onAction) && (
        <Button
          label={actionLabel}
          variant={isCompact ? 'soft' : 'gradient'}
          size={isCompact ? 'small' : 'regular'}
          onPress={() => onAction()}
          style={[styles.action, !isCompact && styles.spaciousAction]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.gutter,
  },
  spacious: { flexGrow: 1, paddingVertical: spacing.xxl },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.round,
  },
  text: { width: '100%', maxWidth: 340, textAlign: 'center' },
  action: { minWidth: 120, marginTop: spacing.lg },
  spaciousAction: { minWidth: 180 },
});
