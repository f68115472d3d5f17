import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

const BAR_HEIGHT = 10;
const SEPARATOR_WIDTH = 2;

/** A decorative horizontal bar of `segments` ({ key, value, color }), scaled to `maxValue`. */
export function StackedBar({ segments, maxValue }) {
  const { colors } = useTheme();
  const toPercent = (value) => `${(value / maxValue) * 100}%`;
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const getOffset = (index) =>
    visibleSegments.slice(0, index).reduce((sum, { value }) => sum + value, 0);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.neutral }]}>
      <Svg width="100%" height={BAR_HEIGHT}>
        {visibleSegments.map(({ key, value, color }, index) => (
          <Rect
            key={key}
            x={toPercent(getOffset(index))}
            y={-SEPARATOR_WIDTH}
            width={toPercent(value)}
            height={BAR_HEIGHT + 2 * SEPARATOR_WIDTH}
            fill={color}
            stroke={colors.card}
            strokeWidth={SEPARATOR_WIDTH}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.round, overflow: 'hidden' },
});
