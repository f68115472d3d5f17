import {
  addDaysToDay,
  countDaysBetween,
  getDayEnd,
  getWeekStartDay,
  toInstant,
  toTime,
} from '../days.js';

const WEEK_LENGTH = 7;

/** Returns the whole weeks that cover `firstDay` to `lastDay`, each as a list of 7 days. */
export function listWeeks({ firstDay, lastDay }, weekStart) {
  const gridStartDay = getWeekStartDay(firstDay, weekStart);
  const weekCount = Math.ceil((countDaysBetween(gridStartDay, lastDay) + 1) / WEEK_LENGTH);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: WEEK_LENGTH }, (_day, dayIndex) =>
      addDaysToDay(gridStartDay, weekIndex * WEEK_LENGTH + dayIndex)
    )
  );
}

/**
 * Returns a function that maps tasks due within the consecutive `days` to a Map from day to tasks.
 * The ends of the days are converted once, so no task needs a zone conversion.
 */
export function createDayGrouper(days, timeZone) {
  const dayEnds = days.map((day) => getDayEnd(day, timeZone));
  return (tasks) => {
    const tasksByDay = new Map(days.map((day) => [day, []]));
    for (const task of tasks) {
      const day = task.dueDay ?? days[dayEnds.findIndex((dayEnd) => task.deadline <= dayEnd)];
      tasksByDay.get(day).push(task);
    }
    return tasksByDay;
  };
}

/** Returns the fields that move the deadline of `task` to `day` and keep its time of day. */
export function getRescheduleFields(task, day, timeZone) {
  if (task.dueDay) return { dueDay: day };
  return { deadline: toInstant(day, toTime(task.deadline, timeZone), timeZone) };
}
