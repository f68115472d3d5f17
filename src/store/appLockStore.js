import { createPersistedStore } from './createPersistedStore';

export const useAppLockStore = createPersistedStore('appLock', () => ({ isEnabled: false }));
