import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { CONTROL_HEIGHT, radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  gradient: { ink: 'onPrimary', fill: 'primary' },
  soft: { ink: 'link', fill: 'soft' },
  danger: { ink: 'danger', fill: 'dangerSoft' },
  link: { ink: 'link' },
};

export function Button({
  label,
  accessibilityLabel,
  variant = 'gradient',
  size = 'regular',
  icon,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { ink, fill } = VARIANTS[variant];
  const isSmall = size === 'small' || variant === 'link';
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        fill ? { backgroundColor: colors[fill] } : styles.link,
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {variant === 'gradient' && <Gradient style={StyleSheet.absoluteFill} />}
      {isLoading && <ActivityIndicator color={colors[ink]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 16 : 18} color={ink} />}
      <Text variant={isSmall ? 'row' : 'card'} weight="bold" color={ink} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 20,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
    overflow: 'hidden',
  },
  small: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, borderRadius: radius.control },
  link: { minWidth: TOUCH_TARGET, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
  disabled: { opacity: 0.45 },
});
