import { memo, useCallback, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useCellTasks } from '../../hooks/matrix/useCellTasks';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { hasKeyboardFocus } from '../../services/focus';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { DragSurface } from '../Drag/DragSurface';
import { DropMarker } from '../Drag/DropMarker';
import { DropZone } from '../Drag/DropZone';
import { useListDropTarget } from '../Drag/useListDropTarget';
import { VirtualList } from '../ui/VirtualList';
import { CellHeader } from './CellHeader';
import { EmptyCell } from './EmptyCell';
import { useMatrixContext } from './MatrixContext';
import { MatrixRow } from './MatrixRow';

const DRAW_DISTANCE = 120;

export const MatrixCell = memo(function MatrixCell({
  quadrant,
  filter,
  emptyReason,
  isOneLine,
  isExpanded,
  onToggleExpanded,
  onAddTask,
}) {
  const { ink, tint } = useTheme().quadrants[quadrant];
  const { project, registry } = useMatrixContext();
  const { canEdit } = useProjectAccess(project?.id);
  const name = useQuadrantName(project)(quadrant);
  const { tasks, taskCount, toggleDone } = useCellTasks(quadrant, filter);
  const { listRef, viewportRef, resolveTarget } = useListDropTarget();

  useLayoutEffect(() => {
    // A task moved here by keyboard goes to the top, and its row must be mounted to take the focus.
    if (tasks[0]?.id === registry.focusStore.getState().taskId) listRef.current?.scrollToTop();
    return registry.registerCell(quadrant, tasks);
  }, [listRef, quadrant, registry, tasks]);

  const handleToggleDone = useCallback(
    (task) => {
      const staysInCell = filter({ ...task, status: 'done' });
      if (!staysInCell && hasKeyboardFocus()) registry.requestNeighbourFocus(task);
      toggleDone(task);
    },
    [filter, registry, toggleDone]
  );
  const renderItem = useCallback(
    ({ item }) => <MatrixRow task={item} isOneLine={isOneLine} onToggleDone={handleToggleDone} />,
    [handleToggleDone, isOneLine]
  );

  function addTask() {
    listRef.current?.scrollToTop();
    onAddTask(quadrant);
  }

  return (
    <DropZone
      zoneId={quadrant}
      resolveTarget={resolveTarget}
      role="region"
      aria-label={name}
      testID={`quadrant-${quadrant}`}
      style={[styles.cell, { backgroundColor: tint }]}
      outlineStyle={{ borderColor: ink, borderRadius: radius.task }}>
      <CellHeader
        quadrant={quadrant}
        name={name}
        taskCount={taskCount}
        isExpanded={isExpanded}
        onPress={() => onToggleExpanded(quadrant)}
        onAdd={onAddTask && addTask}
      />
      <View ref={viewportRef} collapsable={false} style={styles.viewport}>
        <DragSurface isEnabled={!project || canEdit} style={styles.surface}>
          {tasks.length > 0 ? (
            <VirtualList
              ref={listRef}
              data={tasks}
              renderItem={renderItem}
              drawDistance={DRAW_DISTANCE}
              contentContainerStyle={styles.listContent}
            />
          ) : (
            <EmptyCell quadrant={quadrant} reason={emptyReason} />
          )}
        </DragSurface>
        <DropMarker zoneId={quadrant} color={ink} />
      </View>
    </DropZone>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, borderRadius: radius.task, overflow: 'hidden' },
  viewport: { flex: 1, overflow: 'hidden' },
  surface: { flex: 1 },
  listContent: { paddingBottom: spacing.xs },
});
