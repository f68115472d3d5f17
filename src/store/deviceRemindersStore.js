import { createPersistedStore } from './createPersistedStore';

/** `userId` is the account whose tasks are on the device. It outlives sign-out until they are removed. */
export const useDeviceRemindersStore = createPersistedStore('deviceReminders', () => ({
  userId: null,
  isEnabled: false,
  hasSyncFailed: false,
}));
