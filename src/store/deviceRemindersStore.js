import { createPersistedStore } from './createPersistedStore';

/** `userId` is the account whose tasks are on the device. It is cleared once they are removed. */
export const useDeviceRemindersStore = createPersistedStore('deviceReminders', () => ({
  userId: null,
  isEnabled: false,
  hasSyncFailed: false,
}));
