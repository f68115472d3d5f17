import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { formatNumber } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const DENSE_BAR_COUNT = 7;
const EMPTY_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 6;
const MAX_FONT_SCALE = 1.2;

function BarColumn({ bar, barHeight, plotHeight, isDense, wrapsLabel, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const valueLabel = bar.valueLabel ?? formatNumber(bar.value);
  const label =
    bar.accessibilityLabel ?? t('labelWithValue', { label: bar.label, value: valueLabel });
  const cornerRadius = isDense ? radius.chip / 2 : radius.chip;
  const Container = onPress ? Touchable : View;
  const containerProps = onPress
    ? { onPress: () => onPress(bar) }
    : { role: 'img', accessible: true };
  const textProps = { align: 'center', numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <Container
      aria-label={label}
      style={[styles.column, { paddingTop: plotHeight - barHeight }]}
      {...containerProps}>
      <Text
        weight="bold"
        color={bar.value > 0 ? 'text' : 'muted'}
        style={[styles.overflowing, isDense && styles.denseText]}
        {...textProps}>
        {valueLabel}
      </Text>
      <View style={isDense ? styles.denseBar : styles.bar}>
        {/* The rectangle overflows the viewport, which clips its bottom corners square. */}
        <Svg width="100%" height={barHeight}>
          <Rect
            width="100%"
            height={barHeight + cornerRadius}
            rx={cornerRadius}
            fill={bar.value > 0 ? bar.color : colors.border}
          />
        </Svg>
      </View>
      <Text
        variant="meta"
        color="muted"
        style={[isDense && [styles.overflowing, styles.denseText], wrapsLabel && styles.wrapped]}
        {...textProps}
        numberOfLines={wrapsLabel ? 2 : 1}>
        {bar.label}
      </Text>
      {Boolean(bar.groupLabel) && (
        <Text
          variant="meta"
          weight="semibold"
          style={[styles.groupLabel, styles.overflowing, styles.denseText]}
          {...textProps}>
          {bar.groupLabel}
        </Text>
      )}
    </Container>
  );
}

/** A bar is { key, label, value, color, valueLabel?, groupLabel?, accessibilityLabel? }. */
export function BarChart({ bars, height = 120, wrapsLabels, onPressBar }) {
  const maxValue = Math.max(...bars.map(({ value }) => value));
  const isDense = bars.length >= DENSE_BAR_COUNT;
  const getBarHeight = (value) =>
    value > 0
      ? Math.max(MIN_BAR_HEIGHT, Math.round((value / maxValue) * height))
      : EMPTY_BAR_HEIGHT;

  return (
    <View style={[styles.chart, !isDense && styles.flushEdges]}>
      {bars.map((bar) => (
        <BarColumn
          key={bar.key}
          bar={bar}
          barHeight={getBarHeight(bar.value)}
          plotHeight={height}
          isDense={isDense}
          wrapsLabel={wrapsLabels}
          onPress={onPressBar}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  flushEdges: { marginHorizontal: -spacing.sm },
  column: { flex: 1, minWidth: 0, gap: spacing.xs, borderRadius: radius.chip },
  bar: { width: '100%', maxWidth: 120, alignSelf: 'center', paddingHorizontal: spacing.sm },
  denseBar: { paddingHorizontal: '12%' },
  // Negative margins let a label be wider than its column.
  overflowing: { marginHorizontal: -spacing.sm, maxWidth: '200%' },
  wrapped: { paddingHorizontal: spacing.xs },
  denseText: { fontSize: 11 },
  groupLabel: { marginTop: -spacing.xs },
});
