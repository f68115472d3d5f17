import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useOpenTask } from '../../hooks/useOpenTask';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { describeSpan } from '../../locales/describeSpan';
import { formatNumber } from '../../locales/format';
import { createContextMenuHandler } from '../../store/taskMenuStore';
import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getSpanBounds, ROW_HEIGHT } from './chartGeometry';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

const getRowFrame = (index) => [styles.row, { top: index * ROW_HEIGHT }];

function QuadrantHeading({ row, project }) {
  const { ink, tint } = useTheme().quadrants[row.quadrant];
  const getQuadrantName = useQuadrantName(project);
  return (
    <View style={[getRowFrame(row.index), styles.heading, { backgroundColor: tint }]}>
      <Text
        {...TEXT_PROPS}
        role="heading"
        aria-level={2}
        weight="bold"
        color={ink}
        style={styles.name}>
        {getQuadrantName(row.quadrant)}
      </Text>
      <Text {...TEXT_PROPS} color={ink}>
        {formatNumber(row.taskCount)}
      </Text>
    </View>
  );
}

/** `hiddenSide` is 'left' or 'right' while the task's bar, which starts at `x`, is out of view. */
const TaskTitle = memo(function TaskTitle({ task, rowIndex, x, hiddenSide, onReveal, ...span }) {
  const { t } = useTranslation('gantt');
  const openTask = useOpenTask();
  const { canEdit } = useProjectAccess(task.projectId);
  const isDone = task.status === 'done';
  return (
    <View
      onContextMenu={canEdit ? createContextMenuHandler(task.id) : undefined}
      style={getRowFrame(rowIndex)}>
      <Touchable onPress={() => openTask(task.id)} style={styles.title}>
        <Text
          {...TEXT_PROPS}
          variant="row"
          color={isDone ? 'muted' : 'text'}
          style={[styles.titleText, isDone && styles.done]}>
          {task.title}
        </Text>
        <Text {...TEXT_PROPS} color="muted" style={styles.dates}>
          {describeSpan(span)}
        </Text>
      </Touchable>
      {hiddenSide && (
        <IconButton
          icon={`chevrons-${hiddenSide}`}
          iconSize={16}
          color="muted"
          label={t('reveal', { title: task.title })}
          onPress={() => onReveal(x)}
          style={styles.reveal}
        />
      )}
    </View>
  );
});

function getHiddenSide(bounds, visibleRange) {
  if (bounds.right < visibleRange.left) return 'left';
  return bounds.left > visibleRange.right ? 'right' : null;
}

export function GanttTitles({ rows, project, width, timeline, visibleRange, getSpan, onReveal }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.column, { width, borderColor: colors.border }]}>
      {rows.map((row) => {
        if (!row.task) return <QuadrantHeading key={row.key} row={row} project={project} />;
        const span = getSpan(row.task);
        const bounds = getSpanBounds(span, timeline);
        return (
          <TaskTitle
            key={row.key}
            task={row.task}
            {...span}
            rowIndex={row.index}
            x={bounds.left}
            hiddenSide={getHiddenSide(bounds, visibleRange)}
            onReveal={onReveal}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { borderRightWidth: 1 },
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  heading: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  name: { flexShrink: 1 },
  title: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  titleText: { fontSize: 13, lineHeight: 18 },
  dates: { fontSize: 11, lineHeight: 15 },
  done: { textDecorationLine: 'line-through' },
  reveal: { marginLeft: -spacing.gutter, alignItems: 'flex-end', paddingRight: spacing.sm },
});
