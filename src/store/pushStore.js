import { createPersistedStore } from './createPersistedStore';

export const usePushStore = createPersistedStore('push', (set) => ({
  /** 'granted', 'denied', or null until the Push service has answered. */
  permission: null,
  /** { token, userId }. It outlives the session, so that a sign-out while offline completes later. */
  registration: null,
  setPermission: (permission) => set({ permission }),
  setRegistration: (registration) => set({ registration }),
}));
