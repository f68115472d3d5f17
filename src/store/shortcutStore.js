import { createPersistedStore } from './createPersistedStore';

// Speech input can trigger one-character shortcuts by accident, so they can be turned off.
export const useShortcutStore = createPersistedStore('shortcuts', (set) => ({
  allowsSingleKeys: true,
  setAllowsSingleKeys: (allowsSingleKeys) => set({ allowsSingleKeys }),
}));
