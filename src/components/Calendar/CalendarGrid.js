import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { CELL_GAP, DAY_NUMBER_SIZE, DayCell } from './DayCell';
import { PILL_HEIGHT } from './TaskPill';

// The card's padding and the row of weekday names.
const GRID_CHROME_HEIGHT = 40;
// Seven touch targets and the card's borders. On a small phone this extends into the gutters.
const GRID_MIN_WIDTH = 7 * TOUCH_TARGET + 2;

function countCellLines(gridHeight, weekCount) {
  const freeHeight = (gridHeight - GRID_CHROME_HEIGHT) / weekCount - DAY_NUMBER_SIZE - spacing.md;
  return Math.floor(freeHeight / (PILL_HEIGHT + CELL_GAP));
}

/** With a `height`, the weeks share it and show task titles. Without one, the grid is compact. */
export function CalendarGrid({ calendar, tasksByDay, height, style }) {
  const { colors } = useTheme();
  const { weeks, firstDay, lastDay, today, selectedDay, selectDay } = calendar;
  const isExpanded = height !== undefined;
  const lineCount = isExpanded ? countCellLines(height, weeks.length) : 0;

  return (
    <View style={style}>
      <Card style={[styles.card, isExpanded && [styles.expandedCard, { height }]]}>
        <View aria-hidden style={styles.week}>
          {weeks[0].map((day, index) => (
            <Text
              key={index}
              variant="meta"
              color="muted"
              maxFontSizeMultiplier={1.3}
              style={styles.weekday}>
              {formatDay(day, isExpanded ? 'weekday' : 'weekdayNarrow')}
            </Text>
          ))}
        </View>
        {weeks.map((days, weekIndex) => (
          <View
            key={weekIndex}
            style={[
              styles.week,
              isExpanded && [styles.expandedWeek, { borderTopColor: colors.border }],
            ]}>
            {days.map((day, dayIndex) => (
              <DayCell
                key={dayIndex}
                day={day}
                tasks={tasksByDay.get(day)}
                lineCount={lineCount}
                hasDivider={isExpanded && dayIndex > 0}
                isToday={day === today}
                isSelected={day === selectedDay}
                isOutside={day < firstDay || day > lastDay}
                onSelect={selectDay}
              />
            ))}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    minWidth: GRID_MIN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
  },
  expandedCard: { paddingBottom: 0, overflow: 'hidden' },
  week: { flexDirection: 'row' },
  expandedWeek: { flex: 1, borderTopWidth: 1, overflow: 'hidden' },
  weekday: { flex: 1, paddingVertical: spacing.md, textAlign: 'center' },
});
