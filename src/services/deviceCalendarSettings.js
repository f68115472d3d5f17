import { getCalendars } from 'expo-localization';

import { getDeviceLocale } from '../locales/deviceLocale';

/** The device's time zone, region, clock and first weekday (0 is Sunday), named as in a profile. */
export function getDeviceCalendarSettings() {
  const [{ timeZone, firstWeekday }] = getCalendars();
  // expo-localization counts from 1 for Sunday.
  return { ...getDeviceLocale(), timezone: timeZone ?? 'UTC', weekStart: (firstWeekday ?? 2) - 1 };
}
