import { createStore } from 'zustand/vanilla';

import { findNeighbour } from '../../../domain/matrix/neighbours';

/**
 * What the cells of one matrix show, for the actions that span cells: drops and keyboard focus.
 * `focusStore` holds the id of the task whose row should take the focus once it is mounted.
 */
export function createCellRegistry() {
  const cells = new Map();
  const focusStore = createStore(() => ({ taskId: null }));
  const getTasks = (quadrant) => cells.get(quadrant) ?? [];
  const listTaskIds = () => [...cells.values()].flat().map(({ id }) => id);
  const requestFocus = (taskId) => focusStore.setState({ taskId });

  /** Passes the focus on from `task`, whose row is about to leave its cell. */
  function requestNeighbourFocus(task) {
    const neighbour = findNeighbour(task, 'down', getTasks) ?? findNeighbour(task, 'up', getTasks);
    requestFocus(neighbour?.id ?? listTaskIds().find((id) => id !== task.id) ?? null);
  }

  /** The focus follows `task` to `quadrant`, unless that cell is collapsed. */
  function requestFocusAfterMove(task, quadrant) {
    if (cells.has(quadrant)) requestFocus(task.id);
    else requestNeighbourFocus(task);
  }

  return {
    focusStore,
    getTasks,
    getIndex: (task) => getTasks(task.quadrant).findIndex(({ id }) => id === task.id),
    listTaskIds,
    requestFocus,
    requestFocusAfterMove,
    requestNeighbourFocus,
    registerCell(quadrant, tasks) {
      cells.set(quadrant, tasks);
      return () => {
        cells.delete(quadrant);
      };
    },
  };
}
