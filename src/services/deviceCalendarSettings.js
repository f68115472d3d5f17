import { getCalendars } from 'expo-localization';

/** The device's time zone and first weekday (0 is Sunday), as defaults for a new profile. */
export function getDeviceCalendar() {
  const [{ timeZone, firstWeekday }] = getCalendars();
  // expo-localization counts from 1 for Sunday.
  return { timezone: timeZone ?? 'UTC', weekStart: (firstWeekday ?? 2) - 1 };
}
