import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useTaskActions } from '../../hooks/data/useTaskActions';
import { useDuplicateTask } from '../../hooks/matrix/useDuplicateTask';
import { useRepositionTask } from '../../hooks/matrix/useRepositionTask';
import { QuadrantPicker } from '../Pickers/QuadrantPicker';
import { ActionMenu } from '../ui/ActionMenu';
import { MoveToProjectSheet } from './MoveToProjectSheet';

/**
 * A task's actions. Keep it mounted after `onClose`, because an action may open another sheet.
 * `onMove(quadrant)` is called before a change of quadrant, and `onRemove()` when the task is
 * completed, reopened, deleted or moved to another project.
 */
export function TaskMenu({
  task,
  isVisible,
  onClose,
  extraActions = [],
  onDelete,
  onMove,
  onRemove,
}) {
  const { t } = useTranslation('matrix');
  const { project, canEdit } = useProjectAccess(task.projectId);
  const { toggleDone, deleteTask } = useTaskActions();
  const { moveToQuadrant } = useRepositionTask(project);
  const duplicateTask = useDuplicateTask();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isDone = task.status === 'done';

  function removeTask(action) {
    onRemove?.();
    action(task);
  }

  function moveTask(quadrant) {
    onMove?.(quadrant);
    moveToQuadrant(task, quadrant);
  }

  const editorActions = [
    {
      label: t(isDone ? 'menu.reopen' : 'menu.complete'),
      icon: isDone ? 'rotate-ccw' : 'check-circle',
      onPress: () => removeTask(toggleDone),
    },
    { label: t('menu.moveTo'), icon: 'grid', onPress: () => setOpenSheet('quadrant') },
    { label: t('menu.moveToProject'), icon: 'folder', onPress: () => setOpenSheet('project') },
    ...extraActions,
    { label: t('menu.duplicate'), icon: 'copy', onPress: () => duplicateTask(task) },
    {
      label: t('common:delete'),
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => removeTask(onDelete ?? deleteTask),
    },
  ];

  return (
    <>
      <ActionMenu
        isVisible={isVisible}
        onClose={onClose}
        title={task.title}
        actions={canEdit ? editorActions : extraActions}
      />
      {openSheet === 'quadrant' && (
        <QuadrantPicker
          project={project}
          quadrant={task.quadrant}
          onSelect={moveTask}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'project' && (
        <MoveToProjectSheet task={task} onMoved={onRemove} onClose={closeSheet} />
      )}
    </>
  );
}
