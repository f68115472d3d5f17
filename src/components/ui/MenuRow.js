import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { PinnedContent } from './PinnedContent';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One row of a menu, an option list or the sidebar. */
export function MenuRow({
  label,
  description,
  icon,
  leading,
  trailing,
  isSelected,
  isDestructive,
  numberOfLines = 2,
  disabled,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { hasLargeText } = useLayout();
  const restingInk = isDestructive ? 'danger' : 'text';
  const ink = isSelected ? 'link' : restingInk;
  return (
    <Touchable
      label={label}
      accessibilityHint={description}
      disabled={disabled}
      style={[
        styles.row,
        isSelected && { backgroundColor: colors.soft },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}>
      {leading}
      {icon && <Icon name={icon} size={19} color={ink} />}
      <View style={styles.text}>
        <Text
          variant="row"
          color={ink}
          numberOfLines={hasLargeText ? 2 * numberOfLines : numberOfLines}
          style={styles.label}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="meta" color="muted">
            {description}
          </Text>
        )}
      </View>
      <PinnedContent>{trailing}</PinnedContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1 },
  label: { fontSize: 15, lineHeight: 21 },
  disabled: { opacity: 0.5 },
});
