import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProfile } from '../../hooks/data/useProfile';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useDeadlineLabel } from '../../hooks/useDeadlineLabel';
import { useLayout } from '../../hooks/useLayout';
import { formatTime } from '../../locales/format';
import { createContextMenuHandler } from '../../store/taskMenuStore';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { QuadrantChip } from './QuadrantChip';
import { SelectionBox } from './SelectionBox';
import { TaskCheckbox } from './TaskCheckbox';

function TaskCaption({ task, project, isTimeOnly, lineCount }) {
  const { timezone } = useProfile();
  const deadline = useDeadlineLabel(task);

  function getDeadlineText() {
    if (!deadline) return null;
    if (!isTimeOnly) return deadline.label;
    return task.dueDay ? null : formatTime(task.deadline, timezone);
  }

  const deadlineText = getDeadlineText();
  return (
    <Text variant="meta" color="muted" numberOfLines={lineCount}>
      {deadlineText && (
        <Text variant="meta" color={deadline.tone === 'danger' ? 'danger' : 'muted'}>
          {deadlineText}
        </Text>
      )}
      {deadlineText && ' · '}
      {project?.name}
    </Text>
  );
}

/** A task in a flat list. `title` and `passage` are optional nodes, such as highlighted text. */
export const TaskListRow = memo(function TaskListRow({
  task,
  title = task.title,
  passage,
  isTimeOnly,
  isSelecting,
  isSelected,
  onPress,
  onLongPress,
  onToggle,
  accessibilityActions,
  onAccessibilityAction,
  style,
}) {
  const { colors } = useTheme();
  const { project, canEdit } = useProjectAccess(task.projectId);
  const ownerName = project?.visibility === 'shared' && project.members[task.ownerId]?.displayName;
  const isDone = task.status === 'done';
  const { hasLargeText, isNarrow } = useLayout();
  const quadrantChip = (
    <QuadrantChip
      quadrant={task.quadrant}
      project={project}
      style={isNarrow ? styles.stackedQuadrant : styles.quadrant}
    />
  );
  const surfaceStyle =
    isSelected && canEdit
      ? { backgroundColor: colors.soft, borderColor: colors.link }
      : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <View
      dataSet={canEdit ? { dropTaskId: task.id } : undefined}
      onContextMenu={canEdit ? createContextMenuHandler(task.id) : undefined}
      style={[styles.row, surfaceStyle, style]}>
      {isSelecting && canEdit ? (
        <SelectionBox task={task} isSelected={isSelected} onPress={() => onPress(task)} />
      ) : (
        <TaskCheckbox task={task} onToggle={onToggle} disabled={!canEdit || !onToggle} />
      )}
      <Touchable
        testID="task-list-row"
        onPress={() => onPress(task)}
        onLongPress={onLongPress && (() => onLongPress(task))}
        accessibilityActions={accessibilityActions}
        onAccessibilityAction={onAccessibilityAction}
        style={styles.body}>
        <View style={styles.text}>
          <Text
            variant="row"
            color={isDone ? 'muted' : 'text'}
            numberOfLines={hasLargeText ? 4 : 2}
            style={isDone && styles.done}>
            {title}
          </Text>
          {passage}
          <TaskCaption
            task={task}
            project={project}
            isTimeOnly={isTimeOnly}
            lineCount={hasLargeText ? 2 : 1}
          />
          {isNarrow && quadrantChip}
        </View>
        {!isNarrow && quadrantChip}
        {Boolean(ownerName) && <Avatar name={ownerName} />}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.task,
  },
  body: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingRight: spacing.lg,
    borderRadius: radius.task,
    backgroundColor: 'transparent',
  },
  text: { flex: 1, gap: 2 },
  done: { textDecorationLine: 'line-through' },
  quadrant: { maxWidth: '30%' },
  stackedQuadrant: { alignSelf: 'flex-start', marginTop: 2 },
});
