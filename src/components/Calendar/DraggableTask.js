import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { createContextMenuHandler } from '../../store/taskMenuStore';
import { DragSource } from '../Drag/DragSource';

export function DraggableTask({ task, ...sourceProps }) {
  const { canEdit } = useProjectAccess(task.projectId);
  return (
    <DragSource
      item={task}
      isEnabled={canEdit}
      onContextMenu={canEdit ? createContextMenuHandler(task.id) : undefined}
      {...sourceProps}
    />
  );
}
