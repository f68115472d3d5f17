import { StyleSheet, View } from 'react-native';

import { useRescheduleTask } from '../../hooks/calendar/useRescheduleTask';
import { useTasksByDay } from '../../hooks/calendar/useTasksByDay';
import { useViewSize } from '../../hooks/useViewSize';
import { openQuickAdd } from '../../store/quickAddStore';
import { spacing } from '../../theme/tokens';
import { DragArea } from '../Drag/DragArea';
import { DragSurface } from '../Drag/DragSurface';
import { TaskListRow } from '../Task/TaskListRow';
import { CalendarGrid } from './CalendarGrid';
import { DayAgenda } from './DayAgenda';
import { TaskPill } from './TaskPill';

const SIDE_BY_SIDE_MIN_WIDTH = 900;
const PINNED_GRID_MIN_HEIGHT = 460;

// In a short container a pinned grid would leave no room for tasks, so it scrolls with them.
function getGridPlacement({ width, height }) {
  if (height < PINNED_GRID_MIN_HEIGHT) return 'listHeader';
  return width >= SIDE_BY_SIDE_MIN_WIDTH ? 'side' : 'top';
}

function renderPreview(task) {
  return task.isPill ? <TaskPill task={task} /> : <TaskListRow isTimeOnly task={task} />;
}

/** The grid and the selected day's tasks, for the project `projectId` or for all projects. */
export function CalendarBody({ calendar, filter, projectId, canAdd = true }) {
  const tasksByDay = useTasksByDay(calendar.weeks, filter, projectId);
  const rescheduleTask = useRescheduleTask();
  const [size, measuredViewProps] = useViewSize();

  const { selectedDay, today } = calendar;
  const placement = size && getGridPlacement(size);
  const gridProps = { calendar, tasksByDay };

  return (
    <DragArea
      renderPreview={renderPreview}
      onDrop={(task, target) => rescheduleTask(task, target.zoneId)}
      style={styles.fill}>
      <DragSurface style={styles.fill}>
        <View
          testID="calendar-body"
          {...measuredViewProps}
          style={[styles.fill, placement === 'side' && styles.row]}>
          {placement === 'side' && (
            <CalendarGrid
              {...gridProps}
              height={size.height - spacing.gutter}
              style={styles.sideGrid}
            />
          )}
          {placement === 'top' && <CalendarGrid {...gridProps} style={styles.topGrid} />}
          {placement && (
            <View style={placement === 'side' ? styles.sideAgenda : styles.fill}>
              <DayAgenda
                day={selectedDay}
                today={today}
                tasks={tasksByDay.get(selectedDay)}
                header={
                  placement === 'listHeader' && (
                    <CalendarGrid {...gridProps} style={styles.headerGrid} />
                  )
                }
                onAdd={canAdd ? () => openQuickAdd({ projectId, dueDay: selectedDay }) : undefined}
              />
            </View>
          )}
        </View>
      </DragSurface>
    </DragArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sideGrid: { flex: 1, marginLeft: spacing.gutter },
  sideAgenda: { width: 360 },
  topGrid: { marginHorizontal: spacing.gutter, marginBottom: spacing.lg },
  headerGrid: { marginBottom: spacing.lg },
});
