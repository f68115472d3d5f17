import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius, TOUCH_TARGET } from '../../theme/tokens';
import { CountBadge } from './CountBadge';
import { Gradient } from './Gradient';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({
  icon,
  iconSize = 20,
  label,
  variant = 'plain',
  color = 'text',
  isActive,
  badgeCount,
  disabled,
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isGradient = variant === 'gradient';
  const ink = isActive ? 'link' : color;
  return (
    <Touchable
      label={badgeCount ? t('labelWithValue', { label, value: badgeCount }) : label}
      aria-pressed={isActive}
      accessibilityState={{ selected: isActive }}
      disabled={disabled}
      style={[
        styles.button,
        variant === 'outlined' && [
          styles.outlined,
          { backgroundColor: colors.card, borderColor: colors.border },
        ],
        isGradient && [styles.round, { backgroundColor: colors.primary }],
        isActive && { backgroundColor: colors.soft },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {isGradient && <Gradient style={[StyleSheet.absoluteFill, styles.round]} />}
      <Icon name={icon} size={iconSize} color={isGradient ? 'onPrimary' : ink} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  outlined: { borderWidth: 1 },
  round: { borderRadius: radius.round },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -3, right: -3 },
});
