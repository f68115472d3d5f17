import { useTranslation } from 'react-i18next';

import { useRow } from '../../hooks/data/useRow';
import { TaskMenu } from '../Task/TaskMenu';
import { useMatrixContext } from './MatrixContext';

/** The task menu, with the actions that need the task's index in its cell. */
export function MatrixTaskMenu({ taskId, isVisible, usesKeyboard, onClose }) {
  const { t } = useTranslation('matrix');
  const { actions, registry } = useMatrixContext();
  const task = useRow('task', taskId);
  if (!task) return null;

  const index = registry.getIndex(task);
  const lastIndex = registry.getTasks(task.quadrant).length - 1;
  const createAction = (name, icon, run) => ({
    label: t(`menu.${name}`),
    icon,
    onPress: () => run(task),
  });

  return (
    <TaskMenu
      task={task}
      isVisible={isVisible}
      onClose={onClose}
      onMove={(quadrant) => usesKeyboard && registry.requestFocusAfterMove(task, quadrant)}
      onRemove={() => usesKeyboard && registry.requestNeighbourFocus(task)}
      extraActions={[
        index > 0 && createAction('moveUp', 'arrow-up', actions.moveUp),
        index < lastIndex && createAction('moveDown', 'arrow-down', actions.moveDown),
        actions.toggleSelected && createAction('select', 'check-square', actions.toggleSelected),
      ]}
    />
  );
}
