import { useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { createCellRegistry } from '../../hooks/matrix/createCellRegistry';
import { useExpandedQuadrant } from '../../hooks/matrix/useExpandedQuadrant';
import { useRowActions } from '../../hooks/matrix/useRowActions';
import { useHasMinWidth } from '../../hooks/useHasMinWidth';
import { useLayout } from '../../hooks/useLayout';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { hasKeyboardFocus } from '../../services/focus';
import { useSelectionStore } from '../../store/selectionStore';
import { FontScaleContext, MAX_FONT_SCALE } from '../../theme/FontScaleContext';
import { spacing } from '../../theme/tokens';
import { DragArea } from '../Drag/DragArea';
import { SelectionBar } from '../Selection/SelectionBar';
import { CollapsedCells } from './CollapsedCells';
import { LiftedRow } from './LiftedRow';
import { MatrixCell } from './MatrixCell';
import { MatrixContext } from './MatrixContext';
import { MatrixShortcuts } from './MatrixShortcuts';
import { MatrixTaskMenu } from './MatrixTaskMenu';

const GRID = [
  [1, 2],
  [3, 4],
];
// Narrower than this, as beside the detail pane, a one-line row has no room for its title.
const ONE_LINE_MIN_WIDTH = 720;
// Above this, words break in a cell that is half a phone wide.
const GRID_MAX_FONT_SCALE = 1.3;

/**
 * The four quadrants of the tasks that pass `filter`. Without `project` it spans projects.
 * `filter` and `onAddTask(quadrant)` must be stable. `emptyReason` is what an empty cell means:
 * 'loading', 'filtered' or 'noTasks'.
 */
export function Matrix({ filter, project, onAddTask, selectionScope, emptyReason = 'noTasks' }) {
  const { hasLargeText, isWide } = useLayout();
  const [registry] = useState(createCellRegistry);
  const [isOneLine, onLayout] = useHasMinWidth(ONE_LINE_MIN_WIDTH);
  const [menu, setMenu] = useState(null);
  const { expandedQuadrant, toggleExpanded } = useExpandedQuadrant();
  const isLargeTextGrid = hasLargeText && !expandedQuadrant;
  const maxFontScale = isLargeTextGrid ? GRID_MAX_FONT_SCALE : MAX_FONT_SCALE;
  const cellEmptyReason = emptyReason === 'noTasks' && !onAddTask ? 'readOnly' : emptyReason;

  const openMenu = useCallback(
    (task) => setMenu({ taskId: task.id, isVisible: true, usesKeyboard: hasKeyboardFocus() }),
    []
  );
  const actions = useRowActions({ project, registry, selectionScope, openMenu });
  const getQuadrantName = useQuadrantName(project);
  const context = useMemo(
    () => ({ project, actions, registry, selectionScope, getQuadrantName, isLargeTextGrid }),
    [actions, getQuadrantName, isLargeTextGrid, project, registry, selectionScope]
  );

  // A bulk action must not reach tasks that a filter has since hidden.
  useEffect(() => {
    const { scope, ids, selectAll } = useSelectionStore.getState();
    if (scope === selectionScope) selectAll(registry.listTaskIds().filter((id) => ids.has(id)));
  }, [expandedQuadrant, filter, registry, selectionScope]);

  return (
    <MatrixContext value={context}>
      <FontScaleContext value={maxFontScale}>
        <DragArea
          renderPreview={(task) => <LiftedRow task={task} isOneLine={isOneLine} />}
          onDrop={(task, { zoneId, index }) => actions.insertTask(task, zoneId, index ?? 0)}
          onHold={openMenu}
          style={styles.area}>
          <View onLayout={onLayout} style={[styles.grid, isWide && styles.wideGrid]}>
            {(expandedQuadrant ? [[expandedQuadrant]] : GRID).map((quadrants) => (
              <View key={quadrants[0]} style={styles.gridRow}>
                {quadrants.map((quadrant) => (
                  <MatrixCell
                    key={quadrant}
                    quadrant={quadrant}
                    filter={filter}
                    emptyReason={cellEmptyReason}
                    isOneLine={isOneLine}
                    isExpanded={quadrant === expandedQuadrant}
                    onToggleExpanded={toggleExpanded}
                    onAddTask={onAddTask}
                  />
                ))}
              </View>
            ))}
            {expandedQuadrant && (
              <CollapsedCells
                expandedQuadrant={expandedQuadrant}
                filter={filter}
                onExpand={toggleExpanded}
              />
            )}
          </View>
        </DragArea>
      </FontScaleContext>
      <MatrixShortcuts />
      <SelectionBar scope={selectionScope} getTaskIds={registry.listTaskIds} />
      {menu && <MatrixTaskMenu {...menu} onClose={() => setMenu({ ...menu, isVisible: false })} />}
    </MatrixContext>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  grid: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  wideGrid: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  gridRow: { flex: 1, flexDirection: 'row', gap: spacing.sm },
});
