import { getCalendars, getLocales } from 'expo-localization';

/** The device's time zone, region and first weekday (0 is Sunday), as defaults for a new profile. */
export function getDeviceCalendar() {
  const [{ timeZone, firstWeekday }] = getCalendars();
  const [{ regionCode }] = getLocales();
  // expo-localization counts from 1 for Sunday.
  return { timezone: timeZone ?? 'UTC', region: regionCode, weekStart: (firstWeekday ?? 2) - 1 };
}
