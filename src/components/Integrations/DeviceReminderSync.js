import { useEffect } from 'react';
import { AppState } from 'react-native';

import { buildDeviceEntries } from '../../../domain/integrations/deviceEntries';
import { useAccount } from '../../hooks/data/useAccount';
import { useProfile } from '../../hooks/data/useProfile';
import { useServices } from '../../hooks/data/useServices';
import { useMyDatedTasks } from '../../hooks/integrations/useMyDatedTasks';
import { getDeviceCalendarSettings } from '../../services/deviceCalendarSettings';
import { deviceReminders } from '../../services/deviceReminders';
import { useDeviceRemindersStore } from '../../store/deviceRemindersStore';
import { useTheme } from '../../theme/ThemeContext';

export const SYNC_DELAY_MS = 1_000;

const reportFailure = () => useDeviceRemindersStore.setState({ hasSyncFailed: true });

function EntrySync() {
  const { tasks, projects } = useMyDatedTasks();
  const leadHours = useProfile().reminderLeadHours;
  const { appUrl } = useServices().config;
  const color = useTheme().colors.primary;

  useEffect(() => {
    function syncEntries() {
      const clock = {
        now: Date.now(),
        leadHours,
        deviceTimeZone: getDeviceCalendarSettings().timezone,
      };
      deviceReminders
        .syncEntries(buildDeviceEntries(tasks, { projects, appUrl, ...clock }), color)
        .then(() => useDeviceRemindersStore.setState({ hasSyncFailed: false }), reportFailure);
    }
    const timer = setTimeout(syncEntries, SYNC_DELAY_MS);
    // Timers stop in the background, and the permission or the time zone can change there.
    const subscription = AppState.addEventListener('change', syncEntries);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [tasks, projects, leadHours, appUrl, color]);
  return null;
}

/** Keeps the device's entries current while the setting is on, and removes them after it or sign-out. */
export function DeviceReminderSync() {
  const account = useAccount();
  const { userId, isEnabled } = useDeviceRemindersStore();
  const isOn = isEnabled && userId === account.userId;

  useEffect(() => {
    if (isOn || userId === null) return;
    useDeviceRemindersStore.setState({ isEnabled: false });
    const releaseDevice = (state) => (state.isEnabled ? state : { userId: null });
    deviceReminders
      .syncEntries([])
      .then(() => useDeviceRemindersStore.setState(releaseDevice), reportFailure);
  }, [isOn, userId]);

  return isOn ? <EntrySync /> : null;
}
