import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ label, options, value, onChange, isCompact = false, style }) {
  const { colors } = useTheme();
  const hasTwoRows = useLayout().hasLargeText && options.length > 3;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.control,
        hasTwoRows && styles.wrapped,
        { backgroundColor: colors.card, borderColor: colors.border },
        style,
      ]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const ink = isSelected ? 'onPrimary' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isCompact && styles.stretched, hasTwoRows && styles.halfWidth]}>
            <View
              style={[
                styles.segment,
                isCompact && styles.compactSegment,
                isSelected && { backgroundColor: colors.primary },
              ]}>
              {option.icon && <Icon name={option.icon} size={13} color={ink} />}
              <Text weight="bold" color={ink} maxFontSizeMultiplier={1.5} style={styles.label}>
                {option.label}
              </Text>
              {option.count > 0 && (
                <Text variant="meta" color={ink} maxFontSizeMultiplier={1.5}>
                  {formatNumber(option.count)}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.task },
  target: { minHeight: TOUCH_TARGET, flexShrink: 1, padding: 3, borderRadius: radius.task },
  stretched: { flexGrow: 1 },
  wrapped: { flexWrap: 'wrap' },
  halfWidth: { flexBasis: '40%' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: 12,
  },
  compactSegment: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1, fontSize: 13, lineHeight: 17, textAlign: 'center' },
});
