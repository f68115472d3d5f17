import { useMemo } from 'react';

import { findPredecessorId } from '../../../domain/matrix/insertion';
import { useSelectionStore } from '../../store/selectionStore';
import { useTaskActions } from '../data/useTaskActions';
import { useOpenTask } from '../useOpenTask';
import { useRepositionTask } from './useRepositionTask';

/** What can be done to a row of a matrix. The result is stable, so rows stay memoized. */
export function useRowActions({ project, registry, selectionScope, openMenu }) {
  const openTask = useOpenTask();
  const { toggleDone, deleteTask } = useTaskActions();
  const { repositionTask, moveToQuadrant } = useRepositionTask(project);

  return useMemo(() => {
    function insertTask(task, quadrant, index) {
      const afterId = findPredecessorId(registry.getTasks(quadrant), task.id, index);
      if (afterId !== undefined) repositionTask(task, quadrant, afterId);
    }

    function toggleSelected(task) {
      const selection = useSelectionStore.getState();
      if (selection.scope === selectionScope) selection.toggle(task.id);
      else selection.start(selectionScope, [task.id]);
    }

    return {
      openTask,
      openMenu,
      toggleDone,
      toggleSelected: selectionScope && toggleSelected,
      deleteTask,
      insertTask,
      moveToQuadrant,
      moveUp: (task) => insertTask(task, task.quadrant, registry.getIndex(task) - 1),
      moveDown: (task) => insertTask(task, task.quadrant, registry.getIndex(task) + 2),
    };
  }, [
    deleteTask,
    moveToQuadrant,
    openMenu,
    openTask,
    repositionTask,
    registry,
    selectionScope,
    toggleDone,
  ]);
}
