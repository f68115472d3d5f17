import { addDaysToDay, getDayStart, getWeekStartDay } from '../days.js';

export const PERIOD_UNITS = ['day', 'week', 'month'];
export const TREND_PERIOD_COUNT = 12;

function getMonthStartDay(day, monthOffset) {
  const [year, month] = day.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthOffset, 1)).toISOString().slice(0, 10);
}

function getFirstDay({ unit, day, weekStart }, offset) {
  if (unit === 'month') return getMonthStartDay(day, offset);
  if (unit === 'week') return addDaysToDay(getWeekStartDay(day, weekStart), offset * 7);
  return addDaysToDay(day, offset);
}

/**
 * Returns the period `offset` units after the one that contains `anchor.day`. `start` is inclusive
 * and `end` is exclusive; both are local midnights, so a period's length follows clock changes.
 *
 * @param {{ unit: string, day: string, timeZone: string, weekStart: number }} anchor
 */
export function getPeriod(anchor, offset = 0) {
  const { unit, timeZone } = anchor;
  const firstDay = getFirstDay(anchor, offset);
  const nextFirstDay = getFirstDay(anchor, offset + 1);
  return {
    unit,
    timeZone,
    firstDay,
    lastDay: addDaysToDay(nextFirstDay, -1),
    start: getDayStart(firstDay, timeZone),
    end: getDayStart(nextFirstDay, timeZone),
  };
}

/** Returns the trend's periods in ascending order, ending with the one that contains the anchor. */
export function listTrendPeriods(anchor) {
  return Array.from({ length: TREND_PERIOD_COUNT }, (_, index) =>
    getPeriod(anchor, index + 1 - TREND_PERIOD_COUNT)
  );
}

export function isInPeriod(instant, period) {
  return instant !== null && instant >= period.start && instant < period.end;
}
