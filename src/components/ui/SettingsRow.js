import { Platform, StyleSheet, Switch, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { PinnedContent } from './PinnedContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The whole row is the control, so its switch only displays the state.
function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden inert style={styles.indicator}>
      <Switch
        value={isOn}
        trackColor={{ false: colors.track, true: colors.primary }}
        thumbColor={colors.onPrimary}
        {...Platform.select({ web: { activeThumbColor: colors.onPrimary } })}
      />
    </View>
  );
}

export function SettingsRow({
  icon,
  leading,
  label,
  description,
  valueText,
  trailing,
  isOn,
  onToggle,
  onPress,
  isDestructive,
  disabled,
  style,
}) {
  const { tones } = useTheme();
  const { hasLargeText, isNarrow } = useLayout();
  const { ink, tint } = isDestructive ? tones.danger : tones.primary;
  const rowStyle = [styles.row, disabled && styles.disabled, style];

  const value = Boolean(valueText) && (
    <Text
      color={isNarrow ? 'text' : 'muted'}
      numberOfLines={2}
      style={!isNarrow && styles.trailingValue}>
      {valueText}
    </Text>
  );
  const content = (
    <>
      {!hasLargeText && leading && <View aria-hidden>{leading}</View>}
      {!hasLargeText && icon && (
        <View style={[styles.tile, { backgroundColor: tint }]}>
          <Icon name={icon} size={18} color={ink} />
        </View>
      )}
      <View style={styles.text}>
        <Text variant="row" weight="bold" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {isNarrow && value}
        {Boolean(description) && (
          <Text variant="meta" color="muted">
            {description}
          </Text>
        )}
      </View>
      {!isNarrow && value}
      <PinnedContent>{trailing}</PinnedContent>
    </>
  );

  if (onToggle) {
    return (
      <Touchable
        role="switch"
        label={label}
        accessibilityHint={description}
        aria-checked={Boolean(isOn)}
        disabled={disabled}
        onPress={() => onToggle(!isOn)}
        style={rowStyle}>
        {content}
        <SwitchIndicator isOn={Boolean(isOn)} />
      </Touchable>
    );
  }
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable disabled={disabled} onPress={onPress} style={rowStyle}>
      {content}
      {!trailing && <Icon name="chevron-right" size={18} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  tile: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  text: { flex: 1, gap: 2 },
  trailingValue: { maxWidth: '40%', textAlign: 'right' },
  indicator: { pointerEvents: 'none' },
  disabled: { opacity: 0.5 },
});
