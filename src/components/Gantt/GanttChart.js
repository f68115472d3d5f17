import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { getSpan } from '../../../domain/gantt/spans';
import { useProfile } from '../../hooks/data/useProfile';
import { useShiftTask } from '../../hooks/gantt/useShiftTask';
import { useHasMinWidth } from '../../hooks/useHasMinWidth';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { useMatrixStore } from '../../store/matrixStore';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { DragDetector } from '../Drag/DragDetector';
import { Text } from '../ui/Text';
import { createTimeline, listColumns, ROW_HEIGHT } from './chartGeometry';
import { GanttArrows } from './GanttArrows';
import { GanttAxis } from './GanttAxis';
import { GanttBar } from './GanttBar';
import { GanttGrid } from './GanttGrid';
import { GanttTitles } from './GanttTitles';
import { GanttToolbar } from './GanttToolbar';
import { useBarDrag } from './useBarDrag';
import { useChartViewport } from './useChartViewport';

const WIDE_TITLES_MIN_WIDTH = 640;

function getTitleWidth({ hasWideTitles, isWide }) {
  if (hasWideTitles) return 260;
  return isWide ? 190 : 140;
}

/**
 * The titles and the timeline share one vertical scroll view, and only the timeline scrolls
 * sideways. Rows have a fixed height, so only those near the viewport are mounted.
 */
export function GanttChart({ project, rows, links, undatedCount, canEdit }) {
  const { t } = useTranslation('gantt');
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const [hasWideTitles, onLayout] = useHasMinWidth(WIDE_TITLES_MIN_WIDTH);
  const { timezone: timeZone, weekStart } = useProfile();
  const today = useToday();
  const scale = useMatrixStore((state) => state.ganttScale);
  const timeline = useMemo(() => createTimeline(today, scale), [scale, today]);
  const { drawRange, timelineProps, ...viewport } = useChartViewport(timeline, today);
  const columns = useMemo(
    () => listColumns(timeline, drawRange, weekStart),
    [drawRange, timeline, weekStart]
  );
  const shiftTask = useShiftTask(timeZone);
  const { preview, dragHandlers } = useBarDrag({ rows, timeline, timeZone, shiftTask });

  const titleWidth = getTitleWidth({ hasWideTitles, isWide });
  const height = rows.length * ROW_HEIGHT;
  const mountedRows = rows.slice(viewport.firstRowIndex, viewport.endRowIndex);
  const isMounted = ({ index }) => index >= viewport.firstRowIndex && index < viewport.endRowIndex;
  const getShownSpan = (task) =>
    preview?.taskId === task.id ? preview.span : getSpan(task, timeZone);

  return (
    <View onLayout={onLayout} style={[styles.frame, isWide && styles.wideFrame]}>
      <GanttToolbar
        hasPaging={isWide}
        onToday={() => viewport.scrollToX(timeline.getX(today))}
        onPage={viewport.scrollByPages}
      />
      <View style={[styles.chart, { backgroundColor: colors.card, borderColor: colors.border }]}>
        <GanttAxis
          columns={columns}
          scale={scale}
          today={today}
          firstVisibleDay={timeline.getDay(viewport.visibleRange.left)}
          titleWidth={titleWidth}
          scrollX={viewport.scrollX}
        />
        <ScrollView
          onScroll={viewport.onVerticalScroll}
          scrollEventThrottle={16}
          contentContainerStyle={[styles.body, { minHeight: height }]}>
          <GanttTitles
            rows={mountedRows}
            project={project}
            width={titleWidth}
            timeline={timeline}
            visibleRange={viewport.visibleRange}
            getSpan={getShownSpan}
            onReveal={viewport.scrollToX}
          />
          {/* A new view for each scale, as resizing the content would report a clamped offset. */}
          <Animated.ScrollView
            key={scale}
            horizontal
            overScrollMode="never"
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={1}
            {...timelineProps}>
            <DragDetector
              isEnabled={canEdit}
              touchAction="manipulation"
              style={[styles.canvas, { width: timeline.width }]}
              {...dragHandlers}>
              <GanttGrid rows={mountedRows} columns={columns} timeline={timeline} today={today} />
              <GanttArrows
                links={links.filter(({ from, to }) => isMounted(from) || isMounted(to))}
                timeline={timeline}
                getSpan={getShownSpan}
              />
              {mountedRows.map(
                ({ key, index, task }) =>
                  task && (
                    <GanttBar
                      key={key}
                      task={task}
                      {...getShownSpan(task)}
                      rowIndex={index}
                      timeline={timeline}
                      drawRange={drawRange}
                      isLifted={preview?.taskId === task.id}
                      onShift={canEdit ? shiftTask : undefined}
                    />
                  )
              )}
            </DragDetector>
          </Animated.ScrollView>
        </ScrollView>
      </View>
      {undatedCount > 0 && (
        <Text variant="meta" color="muted" align="center">
          {t('undated', { count: undatedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  wideFrame: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  chart: { flex: 1, borderWidth: 1, borderRadius: radius.task, overflow: 'hidden' },
  body: { flexGrow: 1, flexDirection: 'row' },
  canvas: { overflow: 'hidden' },
});
