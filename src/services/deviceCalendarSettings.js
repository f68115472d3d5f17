import { getCalendars, getLocales } from 'expo-localization';

/** The device's time zone, region, clock and first weekday (0 is Sunday), named as in a profile. */
export function getDeviceCalendar() {
  const [{ timeZone, firstWeekday, uses24hourClock }] = getCalendars();
  const [{ regionCode }] = getLocales();
  return {
    timezone: timeZone ?? 'UTC',
    region: regionCode,
    uses24HourClock: uses24hourClock,
    // expo-localization counts from 1 for Sunday.
    weekStart: (firstWeekday ?? 2) - 1,
  };
}
