import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { DragSource } from '../Drag/DragSource';

export function DraggableTask({ task, ...sourceProps }) {
  const { canEdit } = useProjectAccess(task.projectId);
  return <DragSource item={task} isEnabled={canEdit} {...sourceProps} />;
}
