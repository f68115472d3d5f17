import { getRescheduleFields } from '../calendar/calendarDays.js';
import { addDaysToDay, countDaysBetween } from '../days.js';
import { getDueDay } from '../tasks/deadlines.js';

export function hasDates(task) {
  return task.startDate !== null || task.deadline !== null;
}

/**
 * The days that a dated task covers, both ends included. `kind` is 'bar', 'milestone' for a task
 * with no start before its deadline, or 'openEnded' for one with no deadline.
 */
export function getSpan(task, timeZone) {
  const { startDate } = task;
  const dueDay = getDueDay(task, timeZone);
  if (!dueDay) return { kind: 'openEnded', firstDay: startDate, lastDay: startDate };
  if (!startDate || startDate > dueDay) {
    return { kind: 'milestone', firstDay: dueDay, lastDay: dueDay };
  }
  return { kind: 'bar', firstDay: startDate, lastDay: dueDay };
}

/** Shifts `part` ('whole', 'start' or 'end') of `span`. An end never passes the other one. */
export function shiftSpan(span, part, dayCount) {
  const length = countDaysBetween(span.firstDay, span.lastDay);
  const startShift = { whole: dayCount, start: Math.min(dayCount, length), end: 0 }[part];
  const endShift = { whole: dayCount, start: 0, end: Math.max(dayCount, -length) }[part];
  return {
    kind: startShift === endShift ? span.kind : 'bar',
    firstDay: addDaysToDay(span.firstDay, startShift),
    lastDay: addDaysToDay(span.lastDay, endShift),
  };
}

/** The changed fields that give `task` the days of `span`. A deadline keeps its time of day. */
export function getSpanFields(task, span, timeZone) {
  const changesStart = span.kind !== 'milestone' && span.firstDay !== task.startDate;
  const changesEnd = span.kind !== 'openEnded' && span.lastDay !== getDueDay(task, timeZone);
  return {
    ...(changesStart && { startDate: span.firstDay }),
    ...(changesEnd && getDeadlineFields(task, span.lastDay, timeZone)),
  };
}

function getDeadlineFields(task, day, timeZone) {
  return task.deadline === null ? { dueDay: day } : getRescheduleFields(task, day, timeZone);
}
