import { createStore } from 'zustand/vanilla';

/**
 * What the cells of one matrix show, for the actions that span cells: drops and keyboard focus.
 * `focusStore` holds the id of the task whose row should take the focus once it is mounted.
 */
export function createCellRegistry() {
  const cells = new Map();
  const focusStore = createStore(() => ({ taskId: null }));
  const getTasks = (quadrant) => cells.get(quadrant) ?? [];

  return {
    focusStore,
    getTasks,
    getIndex: (task) => getTasks(task.quadrant).findIndex(({ id }) => id === task.id),
    listTaskIds: () => [...cells.values()].flat().map(({ id }) => id),
    requestFocus: (taskId) => focusStore.setState({ taskId }),
    registerCell(quadrant, tasks) {
      cells.set(quadrant, tasks);
      return () => {
        cells.delete(quadrant);
      };
    },
  };
}
