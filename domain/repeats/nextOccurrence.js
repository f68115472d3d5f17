import {
  addDaysToDay,
  countDaysBetween,
  getDayOfMonth,
  toDay,
  toInstant,
  toTime,
} from '../days.js';
import { getNextRepeatDay, isCountedInMonths, skipWholeCycles } from './repeatDays.js';

const hasDueTime = (task) => !task.dueDay && Number.isFinite(task.deadline);

/**
 * Returns the day, day of month and wall-clock time that the series intends for `task`.
 * The anchor applies only while the deadline is where the series put it, so a deadline that the
 * user moved becomes the new origin.
 */
function getSchedule(task, { today, zone }) {
  const day = hasDueTime(task) ? toDay(task.deadline, zone) : (task.dueDay ?? today);
  const anchor = task.repeat.anchor?.day === day ? task.repeat.anchor : {};
  const dayOfMonth = anchor.dayOfMonth ?? getDayOfMonth(day);
  if (!hasDueTime(task)) return { day, dayOfMonth, time: null };

  const isAnchoredTime = anchor.time && toInstant(day, anchor.time, zone) === task.deadline;
  return { day, dayOfMonth, time: isAnchoredTime ? anchor.time : toTime(task.deadline, zone) };
}

/** Returns `repeat` with an anchor for each intended value that does not exist on `day`. */
export function anchorRepeat(repeat, { day, dayOfMonth, time }, zone) {
  const { anchor: _previousAnchor, ...rule } = repeat;
  const isDayClamped = isCountedInMonths(rule) && getDayOfMonth(day) !== dayOfMonth;
  const isTimeShifted = time !== null && toTime(toInstant(day, time, zone), zone) !== time;
  if (!isDayClamped && !isTimeShifted) return rule;
  return {
    ...rule,
    anchor: { day, ...(isDayClamped && { dayOfMonth }), ...(isTimeShifted && { time }) },
  };
}

/**
 * Returns `{ dueDay | deadline, startDate, repeat }` for the occurrence that follows `task`.
 * Occurrences already past at `completedAt` are skipped. A task with no deadline counts from the
 * day of `completedAt`. `timeZone` applies unless a timed series names its own.
 */
export function getNextOccurrenceFields(task, { completedAt, timeZone }) {
  const { repeat } = task;
  const zone = hasDueTime(task) ? (repeat.timeZone ?? timeZone) : timeZone;
  const today = toDay(completedAt, zone);
  const current = getSchedule(task, { today, zone });
  const { time } = current;
  const origin =
    repeat.from === 'completion' ? { day: today, dayOfMonth: getDayOfMonth(today) } : current;
  const { dayOfMonth } = origin;

  const isPast = (day) => day < today || (time && toInstant(day, time, zone) <= completedAt);
  let day = skipWholeCycles(repeat, getNextRepeatDay(repeat, origin.day, dayOfMonth), today);
  while (isPast(day)) day = getNextRepeatDay(repeat, day, dayOfMonth);

  const leadDayCount = task.startDate && Math.max(0, countDaysBetween(task.startDate, current.day));
  return {
    ...(time ? { deadline: toInstant(day, time, zone) } : { dueDay: day }),
    startDate: task.startDate ? addDaysToDay(day, -leadDayCount) : null,
    repeat: anchorRepeat(repeat, { day, dayOfMonth, time }, zone),
  };
}
