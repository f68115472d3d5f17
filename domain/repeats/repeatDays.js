import {
  MONDAY,
  addDaysToDay,
  countDaysBetween,
  getDayOfMonth,
  getWeekStartDay,
  getWeekday,
} from '../days.js';

const DAYS_PER_UNIT = { day: 1, week: 7 };
const MONTHS_PER_UNIT = { month: 1, year: 12 };

export const isCountedInMonths = (repeat) => repeat.unit in MONTHS_PER_UNIT;

/** Returns `dayOfMonth` in the month `monthCount` after `day`, clamped to that month's length. */
function getDayInLaterMonth(day, monthCount, dayOfMonth) {
  const date = new Date(`${day}T00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount + 1, 0);
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()));
  return date.toISOString().slice(0, 10);
}

/** Returns the first `dayOfMonth` on or after `day`. */
export function getUpcomingDayOfMonth(day, dayOfMonth) {
  return getDayInLaterMonth(day, dayOfMonth < getDayOfMonth(day) ? 1 : 0, dayOfMonth);
}

/** Returns the first day on or after `day` on which `repeat` can fall. */
export function getFirstRepeatDay(repeat, day) {
  if (repeat.unit !== 'week' || !repeat.weekdays) return day;
  const offsets = repeat.weekdays.map((weekday) => (weekday - getWeekday(day) + 7) % 7);
  return addDaysToDay(day, Math.min(...offsets));
}

function getNextChosenWeekday(repeat, day) {
  const candidate = getFirstRepeatDay(repeat, addDaysToDay(day, 1));
  const isSameWeek = getWeekStartDay(candidate, MONDAY) === getWeekStartDay(day, MONDAY);
  return isSameWeek ? candidate : addDaysToDay(candidate, (repeat.interval - 1) * 7);
}

/** Returns the day of the occurrence after the one on `day`. */
export function getNextRepeatDay(repeat, day, dayOfMonth) {
  if (isCountedInMonths(repeat)) {
    return getDayInLaterMonth(day, repeat.interval * MONTHS_PER_UNIT[repeat.unit], dayOfMonth);
  }
  if (repeat.unit === 'week' && repeat.weekdays) return getNextChosenWeekday(repeat, day);
  return addDaysToDay(day, repeat.interval * DAYS_PER_UNIT[repeat.unit]);
}

/** Advances `day` by whole cycles up to `limitDay`, so that a very old deadline needs no long loop. */
export function skipWholeCycles(repeat, day, limitDay) {
  if (isCountedInMonths(repeat) || day >= limitDay) return day;
  const cycleLength = repeat.interval * DAYS_PER_UNIT[repeat.unit];
  const cycleCount = Math.floor(countDaysBetween(day, limitDay) / cycleLength);
  return addDaysToDay(day, cycleCount * cycleLength);
}
