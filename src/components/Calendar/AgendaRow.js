import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { addDaysToDay } from '../../../domain/days';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { i18n } from '../../locales/i18n';
import { spacing } from '../../theme/tokens';
import { TaskListRow } from '../Task/TaskListRow';
import { DraggableTask } from './DraggableTask';

// The screen-reader equivalents of dragging a task to another day.
const DAY_OFFSETS = { dayEarlier: -1, dayLater: 1, weekLater: 7 };
const SHIFT_ACTIONS = Object.keys(DAY_OFFSETS).map((name) => ({
  name,
  label: i18n.t(`calendar:shifts.${name}`),
}));

export const AgendaRow = memo(function AgendaRow({ task, day, onPress, onToggle, onReschedule }) {
  const { canEdit } = useProjectAccess(task.projectId);

  function shiftDeadline({ nativeEvent }) {
    const dayOffset = DAY_OFFSETS[nativeEvent.actionName];
    if (dayOffset) onReschedule(task, addDaysToDay(day, dayOffset));
  }

  return (
    <DraggableTask task={task} style={styles.row}>
      <TaskListRow
        isTimeOnly
        task={task}
        onPress={onPress}
        onToggle={onToggle}
        accessibilityActions={canEdit ? SHIFT_ACTIONS : undefined}
        onAccessibilityAction={shiftDeadline}
      />
    </DraggableTask>
  );
});

const styles = StyleSheet.create({
  row: { marginBottom: spacing.md },
});
