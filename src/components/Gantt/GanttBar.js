import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenTask } from '../../hooks/useOpenTask';
import { describeSpan } from '../../locales/describeSpan';
import { createContextMenuHandler } from '../../store/taskMenuStore';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Touchable } from '../ui/Touchable';
import { BarShape } from './BarShape';
import { getSpanBounds, ROW_HEIGHT } from './chartGeometry';

// The keyboard and screen-reader equivalents of dragging.
const SHIFTS = [
  { name: 'earlier', key: 'ArrowLeft', shiftKey: false, part: 'whole', dayCount: -1 },
  { name: 'later', key: 'ArrowRight', shiftKey: false, part: 'whole', dayCount: 1 },
  { name: 'shorten', key: 'ArrowLeft', shiftKey: true, part: 'end', dayCount: -1 },
  { name: 'extend', key: 'ArrowRight', shiftKey: true, part: 'end', dayCount: 1 },
];

/** The span comes as three props, so that an unchanged bar skips rendering. */
export const GanttBar = memo(function GanttBar({
  task,
  rowIndex,
  timeline,
  drawRange,
  isLifted,
  onShift,
  ...span
}) {
  const { t } = useTranslation('gantt');
  const { tint } = useTheme().quadrants[task.quadrant];
  const openTask = useOpenTask();

  const bounds = getSpanBounds(span, timeline);
  const left = Math.max(bounds.left, drawRange.left);
  const width = Math.min(bounds.right, drawRange.right) - left;
  if (width <= 0 && !isLifted) return null;

  const shifts = onShift ? SHIFTS : [];
  const applyShift = (shift) => shift && onShift(task, shift.part, shift.dayCount);

  function handleKeyDown(event) {
    const shift = shifts.find(
      ({ key, shiftKey }) => key === event.key && shiftKey === event.shiftKey
    );
    if (!shift || event.altKey || event.metaKey) return;
    event.preventDefault();
    applyShift(shift);
  }

  const padding = Math.max(spacing.md, (TOUCH_TARGET - width) / 2);
  const frame = {
    left: left - padding,
    top: rowIndex * ROW_HEIGHT + (ROW_HEIGHT - TOUCH_TARGET) / 2,
    paddingHorizontal: padding,
    backgroundColor: isLifted ? tint : 'transparent',
  };

  return (
    <Touchable
      testID={span.kind === 'milestone' ? 'gantt-milestone' : 'gantt-bar'}
      label={t('barLabel', { title: task.title, dates: describeSpan(span) })}
      accessibilityActions={shifts.map(({ name }) => ({ name, label: t(`shifts.${name}`) }))}
      onAccessibilityAction={({ nativeEvent }) =>
        applyShift(shifts.find(({ name }) => name === nativeEvent.actionName))
      }
      onKeyDown={handleKeyDown}
      onContextMenu={onShift ? createContextMenuHandler(task.id) : undefined}
      onPress={() => openTask(task.id)}
      style={[styles.bar, frame]}>
      <View style={[styles.shape, task.status === 'done' && styles.done]}>
        <BarShape
          kind={span.kind}
          width={Math.max(width, 0)}
          quadrant={task.quadrant}
          hasHandles={Boolean(onShift)}
        />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    height: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  // A drag can change the shape's elements, and a browser ends a touch whose target is removed.
  shape: { pointerEvents: 'none' },
  done: { opacity: 0.4 },
});
