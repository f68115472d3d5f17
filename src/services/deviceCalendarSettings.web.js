import { getDeviceLocale } from '../locales/deviceLocale';

export function getDeviceCalendarSettings() {
  const { locale, timeZone } = Intl.DateTimeFormat().resolvedOptions();
  // `firstDay` is 1 for Monday to 7 for Sunday. Firefox has no `getWeekInfo`.
  const firstDay = new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 1;
  return { ...getDeviceLocale(), timezone: timeZone, weekStart: firstDay % 7 };
}
