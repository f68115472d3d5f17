import { useMemo } from 'react';

import { invertChange } from '../../../domain/tasks/invertChange';
import { i18n } from '../../locales/i18n';
import { playHaptic } from '../../services/haptics';
import { showToast } from '../../services/toast';
import { useEngine } from './useEngine';

function createTaskActions(engine) {
  const updateTask = (id, fields, options) => engine.update('task', id, fields, options);

  function updateTasksWithUndo(updates, message) {
    const inverseUpdates = updates
      .filter(({ id }) => engine.getRow('task', id))
      .map(({ id, fields }) => ({ id, fields: invertChange(engine.getRow('task', id), fields) }));
    engine.updateMany('task', updates);
    showToast({
      message,
      actionLabel: i18n.t('common:undo'),
      onAction: () => engine.updateMany('task', inverseUpdates),
    });
  }

  return {
    updateTask,
    updateTasksWithUndo,
    /** Returns the new task's id. Without a `position`, it goes to the top of its quadrant. */
    createTask: (fields) => engine.create('task', fields),
    restoreTask: (task) => updateTask(task.id, { deleted: false }),

    toggleDone({ id, status, repeat }) {
      if (status === 'done') return updateTask(id, { status: 'open' });
      playHaptic('complete');
      const message = i18n.t(repeat ? 'common:occurrenceCompleted' : 'common:taskCompleted');
      updateTasksWithUndo([{ id, fields: { status: 'done' } }], message);
    },

    deleteTask({ id }) {
      updateTasksWithUndo([{ id, fields: { deleted: true } }], i18n.t('common:taskDeleted'));
    },
  };
}

export function useTaskActions() {
  const engine = useEngine();
  return useMemo(() => createTaskActions(engine), [engine]);
}
