import { useState } from 'react';

import { deviceReminders } from '../../services/deviceReminders';
import { useDeviceRemindersStore } from '../../store/deviceRemindersStore';
import { useAccount } from '../data/useAccount';

/** The device reminders setting. DeviceReminderSync acts on it. */
export function useDeviceReminders() {
  const { userId } = useAccount();
  const setting = useDeviceRemindersStore();
  const [isDenied, setIsDenied] = useState(false);
  const isOn = setting.isEnabled && setting.userId === userId;

  async function enable() {
    const isGranted = await deviceReminders.requestPermission();
    setIsDenied(!isGranted);
    if (isGranted)
      useDeviceRemindersStore.setState({ userId, isEnabled: true, hasSyncFailed: false });
  }

  return {
    isSupported: deviceReminders !== null,
    isOn,
    isDenied,
    hasSyncFailed: isOn && setting.hasSyncFailed,
    enable,
    disable: () => useDeviceRemindersStore.setState({ isEnabled: false }),
  };
}
