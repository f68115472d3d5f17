// Names of months and weekdays are English. Intl has no English data for most regions, and would
// give Brazil or Mexico the US order, so the region only selects one of two locales.
const MONTH_FIRST_REGIONS = new Set(
  'AS CA CN GU HU JP KP KR LT MH MN MP PH PR TW UM US VI'.split(' ')
);

const TIME_OPTIONS = {
  h12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  h23: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
};

/** The Intl locale that orders day and month as `region`, an ISO 3166 code or null, does. */
export function getDateLocale(region) {
  return MONTH_FIRST_REGIONS.has(region) ? 'en-US' : 'en-GB';
}

export function has24HourClock(locale) {
  return !new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12;
}

/** The Intl options for a time of day. Without `uses24HourClock`, `region` decides. */
export function getTimeOptions({ region, uses24HourClock }) {
  const is24HourClock = uses24HourClock ?? has24HourClock(getDateLocale(region));
  return is24HourClock ? TIME_OPTIONS.h23 : TIME_OPTIONS.h12;
}

/** Formats `day` ('YYYY-MM-DD') with the Intl `options`. */
export function formatDayForReader(day, options, { region }) {
  return new Date(day).toLocaleString(getDateLocale(region), { ...options, timeZone: 'UTC' });
}

/** `reader` is `{ timeZone, region, uses24HourClock }`. */
export function formatTimeForReader(instant, reader) {
  const options = { ...getTimeOptions(reader), timeZone: reader.timeZone };
  return new Date(instant).toLocaleString(getDateLocale(reader.region), options);
}

export function toReader({ timezone, region, uses24HourClock }) {
  return { timeZone: timezone, region, uses24HourClock };
}
