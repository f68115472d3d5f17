import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getDayOfMonth } from '../../../domain/days';
import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { isOpen } from '../../../domain/tasks/states';
import { formatDay } from '../../locales/format';
import { i18n } from '../../locales/i18n';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { DropZone } from '../Drag/DropZone';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { DraggableTask } from './DraggableTask';
import { TaskPill } from './TaskPill';

export const DAY_NUMBER_SIZE = 30;
export const CELL_GAP = 2;
const MAX_TITLE_LINE_COUNT = 3;

// One mark for each quadrant that has a task on the day, faded once all of those are done.
function QuadrantMarks({ tasks }) {
  const { quadrants } = useTheme();
  return (
    <View style={styles.marks}>
      {QUADRANTS.map((quadrant) => {
        const quadrantTasks = tasks.filter((task) => task.quadrant === quadrant);
        if (quadrantTasks.length === 0) return null;
        return (
          <View
            key={quadrant}
            testID="quadrant-mark"
            style={[
              styles.mark,
              { backgroundColor: quadrants[quadrant].ink },
              !quadrantTasks.some(isOpen) && styles.doneMark,
            ]}
          />
        );
      })}
    </View>
  );
}

function TaskPills({ tasks, lineCount }) {
  const shownTasks = tasks.length > lineCount ? tasks.slice(0, lineCount - 1) : tasks;
  const hiddenCount = tasks.length - shownTasks.length;
  const linesPerTask = Math.max(1, Math.floor(lineCount / tasks.length));
  return (
    <>
      {shownTasks.map((task) => (
        <DraggableTask key={task.id} task={{ ...task, isPill: true }}>
          <TaskPill task={task} lineCount={Math.min(linesPerTask, MAX_TITLE_LINE_COUNT)} />
        </DraggableTask>
      ))}
      {hiddenCount > 0 && (
        <Text variant="meta" color="muted" align="center">
          {i18n.t('calendar:moreTasks', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

/** Shows titles where `lineCount` has room for two or more, and quadrant marks otherwise. */
export const DayCell = memo(function DayCell({
  day,
  tasks,
  lineCount,
  hasDivider,
  isToday,
  isSelected,
  isOutside,
  onSelect,
}) {
  const { colors } = useTheme();
  const restingInk = isOutside ? 'muted' : 'text';
  const ink = isToday ? 'link' : restingInk;
  return (
    <DropZone
      zoneId={day}
      style={[styles.zone, hasDivider && [styles.divided, { borderLeftColor: colors.border }]]}
      outlineStyle={styles.outline}>
      <Touchable
        testID={`calendar-day-${day}`}
        label={i18n.t('calendar:dayLabel', { day: formatDay(day, 'long'), count: tasks.length })}
        aria-pressed={isSelected}
        aria-current={isToday ? 'date' : undefined}
        accessibilityState={{ selected: isSelected }}
        onPress={() => onSelect(day)}
        style={styles.cell}>
        <View
          style={[
            styles.number,
            isToday && { backgroundColor: colors.soft },
            isSelected && { backgroundColor: colors.primary },
          ]}>
          <Text
            weight={isOutside ? 'regular' : 'bold'}
            color={isSelected ? 'onPrimary' : ink}
            maxFontSizeMultiplier={1.3}>
            {getDayOfMonth(day)}
          </Text>
        </View>
        {lineCount > 1 ? (
          <TaskPills tasks={tasks} lineCount={lineCount} />
        ) : (
          <QuadrantMarks tasks={tasks} />
        )}
      </Touchable>
    </DropZone>
  );
});

const styles = StyleSheet.create({
  zone: { flex: 1 },
  divided: { borderLeftWidth: 1 },
  outline: { borderRadius: 12 },
  cell: {
    flexGrow: 1,
    minHeight: 46,
    gap: CELL_GAP,
    padding: CELL_GAP,
    paddingTop: spacing.xs,
    borderRadius: 12,
  },
  number: {
    width: DAY_NUMBER_SIZE,
    height: DAY_NUMBER_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    overflow: 'hidden',
  },
  marks: { flexDirection: 'row', justifyContent: 'center', gap: CELL_GAP },
  mark: { flex: 1, maxWidth: 12, height: 5, borderRadius: 3 },
  doneMark: { opacity: 0.35 },
});
