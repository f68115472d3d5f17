import { useRow } from '../../hooks/data/useRow';
import { closeTaskMenu, useTaskMenuStore } from '../../store/taskMenuStore';
import { TaskMenu } from './TaskMenu';

/** The right-click menu of tasks outside a matrix. It outlives the row, which an action may remove. */
export function TaskMenuHost() {
  const { taskId, isVisible } = useTaskMenuStore();
  const task = useRow('task', taskId);
  if (!task) return null;
  return <TaskMenu task={task} isVisible={isVisible} onClose={closeTaskMenu} />;
}
