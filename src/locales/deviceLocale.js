import { getCalendars, getLocales } from 'expo-localization';

export function getDeviceLocale() {
  return { region: getLocales()[0].regionCode, uses24HourClock: getCalendars()[0].uses24hourClock };
}
