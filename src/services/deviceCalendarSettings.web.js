import { getLocales } from 'expo-localization';

import { has24HourClock } from '../../domain/dateFormats';

export function getDeviceCalendar() {
  const [{ languageTag }] = getLocales();
  // A browser can report a language without a region, such as "de".
  const locale = new Intl.Locale(languageTag).maximize();
  // `firstDay` is 1 for Monday to 7 for Sunday. Firefox has no `getWeekInfo`.
  const firstDay = locale.getWeekInfo?.().firstDay ?? 1;
  return {
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    region: locale.region,
    uses24HourClock: has24HourClock(languageTag),
    weekStart: firstDay % 7,
  };
}
