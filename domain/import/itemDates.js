import { toInstant } from '../days.js';
import { inferDateOrder, parseDate } from './dates.js';
import { addWarning, keepUnreadValue } from './items.js';

/** `parse(text, context)`, cached for the file: its dates recur, and written ones are slow to parse. */
export function parseOnce(parse, text, context) {
  const { cache, language, timeZone } = context;
  const key = [parse.name, language, timeZone, text].join('|');
  if (!cache.has(key)) cache.set(key, parse(text, context));
  return cache.get(key);
}

/** Like `parseDate`, but records on `item` a date that is unreadable or has no year. */
export function readDate(item, label, text, context) {
  if (!text) return null;
  const date = parseOnce(parseDate, text, context);
  if (!date) keepUnreadValue(item, 'unreadable_date', label, text);
  else if (date.isYearAssumed) addWarning(item, 'year_assumed', text);
  return date;
}

/** The instant of a past event. A day without a time counts as its noon. */
export function readInstant(item, label, text, context) {
  const date = readDate(item, label, text, context);
  return date && (date.instant ?? toInstant(date.day, '12:00', context.timeZone));
}

/** Returns `context` with the order of day and month that the `fields` of `records` use. */
export function resolveDateOrder(records, fields, context) {
  const cells = records.flatMap(({ line, values }) =>
    fields.filter((field) => values[field]).map((field) => ({ line, value: values[field] }))
  );
  const { dateOrder = context.dateOrder, ambiguousDate } = inferDateOrder(cells);
  return { ...context, dateOrder, ambiguousDate };
}
