import { addDaysToDay, MINUTE_MS, toInstant } from '../days.js';
import { anchorRepeat } from '../repeats/nextOccurrence.js';
import { getFirstRepeatDay, getUpcomingDayOfMonth } from '../repeats/repeatDays.js';

function getFirstDay(repeatPhrase, fromDay) {
  if (!repeatPhrase) return fromDay;
  const { repeat, dayOfMonth } = repeatPhrase;
  return dayOfMonth
    ? getUpcomingDayOfMonth(fromDay, dayOfMonth)
    : getFirstRepeatDay(repeat, fromDay);
}

function buildRepeat({ repeat, dayOfMonth }, { day, isDayStated, hasTime, timeZone }) {
  const rule = hasTime ? { ...repeat, timeZone } : repeat;
  if (!dayOfMonth || isDayStated) return rule;
  return anchorRepeat(rule, { day, dayOfMonth, time: null }, timeZone);
}

/** Combines the recognised date parts and repeat phrase into `{ dueDay, deadline, repeat }`. */
export function resolveSchedule(date, repeatPhrase, { now, today, timeZone, defaultDay }) {
  if (date.instant) {
    const repeat = repeatPhrase ? { ...repeatPhrase.repeat, timeZone } : null;
    return { dueDay: null, deadline: date.instant, repeat };
  }
  if (!date.day && !date.time && !repeatPhrase)
    return { dueDay: null, deadline: null, repeat: null };

  const getInstant = (day) =>
    date.utcOffset === undefined
      ? toInstant(day, date.time, timeZone)
      : toInstant(day, date.time, 'UTC') - date.utcOffset * MINUTE_MS;

  const hasTime = Boolean(date.time);
  const isDayStated = Boolean(date.day);
  let day = date.day ?? getFirstDay(repeatPhrase, defaultDay ?? today);
  if (hasTime && getInstant(day) <= now) {
    if (!isDayStated && !defaultDay) day = getFirstDay(repeatPhrase, addDaysToDay(today, 1));
    else if (date.isWeekday) day = addDaysToDay(day, 7);
  }
  return {
    dueDay: hasTime ? null : day,
    deadline: hasTime ? getInstant(day) : null,
    repeat: repeatPhrase
      ? buildRepeat(repeatPhrase, { day, isDayStated, hasTime, timeZone })
      : null,
  };
}
