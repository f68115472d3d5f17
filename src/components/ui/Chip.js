import { StyleSheet, View } from 'react-native';

import { i18n } from '../../locales/i18n';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Chip({
  label,
  accessibilityLabel,
  icon,
  tone = 'neutral',
  size = 'regular',
  isSelected,
  onPress,
  onRemove,
  disabled,
  style,
}) {
  const { colors, tones } = useTheme();
  const { ink, tint } = isSelected ? { ink: colors.onPrimary, tint: colors.primary } : tones[tone];
  const isSmall = size === 'small';
  const isInteractive = Boolean(onPress || onRemove);
  const textStyle = isSmall ? styles.smallText : styles.text;

  const pill = (
    <View
      style={[
        styles.pill,
        isSmall && styles.smallPill,
        onRemove && styles.removablePill,
        { backgroundColor: tint },
        !isInteractive && style,
      ]}>
      {icon && <Icon name={icon} size={isSmall ? 11 : 14} color={ink} />}
      <Text weight="bold" color={ink} numberOfLines={1} style={[textStyle, styles.label]}>
        {label}
      </Text>
    </View>
  );
  if (!isInteractive) return pill;

  return (
    <View style={[styles.target, disabled && styles.disabled, style]}>
      {onPress ? (
        <Touchable
          label={accessibilityLabel}
          aria-pressed={isSelected}
          accessibilityState={{ selected: isSelected }}
          disabled={disabled}
          onPress={onPress}
          style={styles.target}>
          {pill}
        </Touchable>
      ) : (
        pill
      )}
      {onRemove && (
        <Touchable
          label={i18n.t('removeNamed', { name: label })}
          disabled={disabled}
          onPress={onRemove}
          style={[styles.target, styles.remove]}>
          <Icon name="x" size={14} color={ink} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: 'transparent',
  },
  pill: {
    minHeight: 36,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
  },
  smallPill: { minHeight: 20, gap: spacing.xs, paddingHorizontal: 7, borderRadius: 8 },
  removablePill: { paddingRight: 34 },
  label: { flexShrink: 1 },
  text: { fontSize: 13, lineHeight: 18 },
  smallText: { fontSize: 11, lineHeight: 16 },
  remove: { position: 'absolute', right: -spacing.xs, width: TOUCH_TARGET, alignItems: 'center' },
  disabled: { opacity: 0.6 },
});
