import { getFirstRepeatDay } from './repeatDays.js';

/** Returns the payload that makes `task` repeat by `rule`, with a first deadline if it has none. */
export function getRepeatChange(task, rule, { today, timeZone }) {
  const { unit, interval, from, weekdays } = rule;
  const anchor = task.repeat?.anchor;
  const repeat = {
    unit,
    interval,
    from,
    timeZone,
    ...(unit === 'week' && weekdays?.length > 0 && { weekdays }),
    ...(anchor && { anchor }),
  };
  return task.deadline === null ? { repeat, dueDay: getFirstRepeatDay(repeat, today) } : { repeat };
}
