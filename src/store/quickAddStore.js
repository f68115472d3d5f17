import { create } from 'zustand';

export const useQuickAddStore = create(() => ({
  isVisible: false,
  defaults: {},
  staysOpen: false,
}));

/**
 * `defaults` has any of `projectId`, `quadrant`, `ownerId` and `dueDay`; typed text overrides it.
 * With `staysOpen`, adding a task leaves the sheet open for another.
 */
export function openQuickAdd(defaults = {}, { staysOpen = false } = {}) {
  useQuickAddStore.setState({ isVisible: true, defaults, staysOpen });
}

export function closeQuickAdd() {
  useQuickAddStore.setState({ isVisible: false });
}
