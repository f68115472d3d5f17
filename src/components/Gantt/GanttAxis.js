import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { getDayOfMonth } from '../../../domain/days';
import { formatDay, formatNumber } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { AXIS_HEIGHT } from './chartGeometry';

const TEXT_PROPS = { variant: 'meta', numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

const ColumnLabel = memo(function ColumnLabel({ day, x, width, scale, isToday }) {
  const frame = [styles.column, { left: x, width }];
  if (scale !== 'day') {
    return (
      <View style={[frame, styles.periodColumn]}>
        <Text {...TEXT_PROPS} weight="semibold" color="muted">
          {formatDay(day, scale === 'week' ? 'short' : 'monthShort')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[frame, styles.dayColumn]}>
      <Text {...TEXT_PROPS} color={isToday ? 'link' : 'muted'}>
        {formatDay(day, 'weekdayNarrow')}
      </Text>
      <Text {...TEXT_PROPS} weight="bold" color={isToday ? 'link' : 'text'}>
        {formatNumber(getDayOfMonth(day))}
      </Text>
    </View>
  );
});

/** The dates above the timeline. They follow its offset, `scrollX`, on the UI thread. */
export function GanttAxis({ columns, scale, today, firstVisibleDay, titleWidth, scrollX }) {
  const { colors } = useTheme();
  const followStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));
  return (
    <View aria-hidden style={[styles.axis, { borderColor: colors.border }]}>
      <View style={[styles.corner, { width: titleWidth, borderColor: colors.border }]}>
        <Text {...TEXT_PROPS} weight="bold">
          {formatDay(firstVisibleDay, 'month')}
        </Text>
      </View>
      <View style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, followStyle]}>
          {columns.map((column) => (
            <ColumnLabel
              key={column.day}
              {...column}
              scale={scale}
              isToday={column.day === today}
            />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: AXIS_HEIGHT, flexDirection: 'row', borderBottomWidth: 1 },
  corner: { justifyContent: 'center', paddingLeft: spacing.lg, borderRightWidth: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  column: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  dayColumn: { alignItems: 'center' },
  periodColumn: { paddingLeft: spacing.sm },
});
