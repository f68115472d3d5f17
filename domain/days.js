import { TZDate, tzOffset } from '@date-fns/tz';

// A "day" is a 'YYYY-MM-DD' string with no time zone; an "instant" is epoch milliseconds.

export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MONDAY = 1;

function toLocalIsoString(instant, timeZone) {
  return new Date(instant + tzOffset(timeZone, new Date(instant)) * MINUTE_MS).toISOString();
}

export function toDay(instant, timeZone) {
  return toLocalIsoString(instant, timeZone).slice(0, 10);
}

/** The wall-clock time as 'HH:mm'. */
export function toTime(instant, timeZone) {
  return toLocalIsoString(instant, timeZone).slice(11, 16);
}

export function toInstant(day, time, timeZone) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  const [hours, minutes] = time.split(':').map(Number);
  return new TZDate(year, month - 1, dayOfMonth, hours, minutes, timeZone).getTime();
}

export function addDaysToDay(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function getDayStart(day, timeZone) {
  return toInstant(day, '00:00', timeZone);
}

/** The last millisecond of `day`. */
export function getDayEnd(day, timeZone) {
  return getDayStart(addDaysToDay(day, 1), timeZone) - 1;
}

/** Negative when `endDay` is earlier than `startDay`. */
export function countDaysBetween(startDay, endDay) {
  return (Date.parse(endDay) - Date.parse(startDay)) / DAY_MS;
}

export function getDayOfMonth(day) {
  return Number(day.slice(8));
}

/** 0 is Sunday. */
export function getWeekday(day) {
  return new Date(day).getUTCDay();
}

export function getWeekStartDay(day, weekStart) {
  return addDaysToDay(day, -((getWeekday(day) - weekStart + 7) % 7));
}

export function isValidTimeZone(timeZone) {
  return timeZone !== '' && !Number.isNaN(tzOffset(timeZone, new Date(0)));
}
