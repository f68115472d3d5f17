import { getLocales } from 'expo-localization';

import { has24HourClock } from '../../domain/dateFormats';

/** A browser reports only a language tag, and that can lack a region, as "de" does. */
export function getDeviceLocale() {
  const [{ languageTag }] = getLocales();
  const { region } = new Intl.Locale(languageTag).maximize();
  return { region, uses24HourClock: has24HourClock(languageTag) };
}
