import { memo, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useIsSelected, useIsSelecting } from '../../store/selectionStore';
import { useTheme } from '../../theme/ThemeContext';
import { UrgencyMark } from '../Coaching/UrgencyMark';
import { DragSource } from '../Drag/DragSource';
import { SelectionBox } from '../Task/SelectionBox';
import { TaskCheckbox } from '../Task/TaskCheckbox';
import { Touchable } from '../ui/Touchable';
import { useMatrixContext } from './MatrixContext';
import { MatrixRowContent } from './MatrixRowContent';
import { getAccessibilityActionProps } from './rowAccessibility';
import { handleRowKey } from './rowKeys';
import { CHECKBOX_SIZE, rowStyles } from './rowStyles';

export const MatrixRow = memo(function MatrixRow({ task, isOneLine, onToggleDone }) {
  const { colors } = useTheme();
  const { actions, registry, selectionScope, getQuadrantName } = useMatrixContext();
  const { project, canEdit } = useProjectAccess(task.projectId);
  const isSelecting = useIsSelecting(selectionScope) && canEdit;
  const isSelected = useIsSelected(selectionScope, task.id) && canEdit;
  const isFocusRequested = useStore(registry.focusStore, (state) => state.taskId === task.id);
  const bodyRef = useRef(null);

  useEffect(() => {
    if (!isFocusRequested) return;
    // Only a change of focus scrolls a row into view, and a reordered row has the focus already.
    bodyRef.current.blur();
    bodyRef.current.focus();
    registry.requestFocus(null);
  }, [isFocusRequested, registry]);

  function handlePress(event) {
    const hasModifier = event?.metaKey || event?.ctrlKey || event?.shiftKey;
    const canSelect = canEdit && actions.toggleSelected;
    if (isSelecting || (hasModifier && canSelect)) actions.toggleSelected(task);
    else actions.openTask(task.id);
  }

  function handleContextMenu(event) {
    event.preventDefault();
    actions.openMenu(task);
  }

  return (
    <DragSource
      item={task}
      isEnabled={canEdit && !isSelecting}
      testID="matrix-row"
      dataSet={canEdit ? { dropTaskId: task.id } : undefined}
      onContextMenu={canEdit ? handleContextMenu : undefined}
      onKeyDown={(event) => handleRowKey(event, task, { actions, registry, canEdit })}
      style={[rowStyles.card, styles.row, { backgroundColor: colors.card }]}>
      {isSelecting ? (
        <SelectionBox
          task={task}
          isSelected={isSelected}
          size={CHECKBOX_SIZE}
          onPress={handlePress}
          style={rowStyles.checkbox}
        />
      ) : (
        <TaskCheckbox
          task={task}
          size={CHECKBOX_SIZE}
          disabled={!canEdit}
          onToggle={onToggleDone}
          style={rowStyles.checkbox}
        />
      )}
      <Touchable
        ref={bodyRef}
        onPress={handlePress}
        style={[rowStyles.body, isSelected && { borderColor: colors.link }]}
        {...(canEdit && getAccessibilityActionProps(task, { actions, getQuadrantName }))}>
        <MatrixRowContent task={task} project={project} isOneLine={isOneLine} />
      </Touchable>
      {task.deadline !== null && <UrgencyMark task={task} hasActions={canEdit && !isSelecting} />}
    </DragSource>
  );
});

const styles = StyleSheet.create({
  row: { marginHorizontal: 6, marginVertical: 2.5 },
});
