import { getLocales } from 'expo-localization';

const [{ languageTag }] = getLocales();

export const numberFormatter = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });

/** An i18next formatter. The built-in one follows the app's language, not the device's locale. */
export const numberFormatterPlugin = {
  type: 'formatter',
  format: (value) => (typeof value === 'number' ? numberFormatter.format(value) : value),
};
