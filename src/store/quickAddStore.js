import { create } from 'zustand';

export const useQuickAddStore = create(() => ({ isVisible: false, defaults: {} }));

/** `defaults` has any of `projectId`, `quadrant` and `dueDay`. What the user types overrides it. */
export function openQuickAdd(defaults = {}) {
  useQuickAddStore.setState({ isVisible: true, defaults });
}

export function closeQuickAdd() {
  useQuickAddStore.setState({ isVisible: false });
}
