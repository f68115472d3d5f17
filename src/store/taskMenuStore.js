import { create } from 'zustand';

export const useTaskMenuStore = create(() => ({ taskId: null, isVisible: false }));

/** Returns an `onContextMenu` handler that opens the menu of `taskId` in place of the browser's. */
export function createContextMenuHandler(taskId) {
  return (event) => {
    // A long press by touch also fires this event, and a row that handles it prevents the default.
    if (event.defaultPrevented) return;
    event.preventDefault();
    useTaskMenuStore.setState({ taskId, isVisible: true });
  };
}

export function closeTaskMenu() {
  useTaskMenuStore.setState({ isVisible: false });
}
