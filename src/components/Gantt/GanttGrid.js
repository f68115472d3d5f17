import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { ROW_HEIGHT } from './chartGeometry';

const TODAY_LINE_WIDTH = 2;

/** What lies behind the bars: the column lines, each quadrant's band and the today line. */
export function GanttGrid({ rows, columns, timeline, today }) {
  const { colors, quadrants } = useTheme();
  const todayLeft = timeline.getX(today) + (timeline.dayWidth - TODAY_LINE_WIDTH) / 2;
  const bandFrame = { left: columns[0].x, width: columns.at(-1).x - columns[0].x };
  return (
    <View style={styles.grid}>
      {columns.map(({ day, x }) => (
        <View key={day} style={[styles.line, { left: x, backgroundColor: colors.border }]} />
      ))}
      {rows.map(
        ({ key, index, quadrant }) =>
          quadrant && (
            <View
              key={key}
              style={[
                styles.band,
                bandFrame,
                { top: index * ROW_HEIGHT, backgroundColor: quadrants[quadrant].tint },
              ]}
            />
          )
      )}
      <View
        testID="gantt-today"
        style={[
          styles.line,
          styles.todayLine,
          { left: todayLeft, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  line: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  todayLine: { width: TODAY_LINE_WIDTH },
  band: { position: 'absolute', height: ROW_HEIGHT },
});
