import { getLocales } from 'expo-localization';

export function getDeviceCalendar() {
  const { locale, timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const [{ regionCode }] = getLocales();
  // `firstDay` is 1 for Monday to 7 for Sunday. Firefox has no `getWeekInfo`.
  const firstDay = new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 1;
  return { timezone: timeZone, region: regionCode, weekStart: firstDay % 7 };
}
