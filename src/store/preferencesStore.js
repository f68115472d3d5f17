import { createPersistedStore } from './createPersistedStore';

export const usePreferencesStore = createPersistedStore('preferences', (set) => ({
  themePreference: 'system',
  setThemePreference: (themePreference) => set({ themePreference }),
}));
