import * as chrono from 'chrono-node';

import { addDaysToDay, DAY_MS, isValidTimeZone, toInstant } from '../days.js';
import { daySchema } from '../schemas.js';

const MAX_DATE_LENGTH = 80;
const FIRST_SUPPORTED_DAY = '1970-01-02';
const SPREADSHEET_EPOCH = '1899-12-30';

const TIME_PATTERN =
  /(?:^|(?<=\d)T|[\s,]+)(?:(?:at|um|à|@) )?(?<hours>\d{1,2})(?=:| ?[ap]\.?m)(?::(?<minutes>[0-5]\d)(?::(?<seconds>[0-5]\d(?:\.\d+)?))?)? ?(?:(?<meridiem>[ap])\.?m\.?)? ?(?<utc>Z|UTC|GMT)?(?<offset>[+-]\d\d:?\d\d)?$/i;
const YEAR_FIRST_PATTERN = /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$|^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST_PATTERN = /^(?:\p{L}+,? )?(\d{1,2})([-/.]) ?(\d{1,2})(?:\2 ?(\d{4}|\d\d)?)?$/u;
const SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;

const CHRONO_LOCALES = new Map(Object.entries(chrono).filter(([, locale]) => locale?.casual));

// The languages tried, after English, for a date whose file does not state one.
const FALLBACK_LANGUAGES = ['de', 'fr', 'es', 'pt', 'nl', 'ja'];

const padNumber = (number) => String(number).padStart(2, '0');
const joinDay = (year, month, day) => `${year}-${padNumber(month)}-${padNumber(day)}`;

function convertSerialNumber(text) {
  const dayCount = Number(text.replace(',', '.'));
  if (Number.isInteger(dayCount)) return addDaysToDay(SPREADSHEET_EPOCH, dayCount);
  return formatWallClock(Date.parse(SPREADSHEET_EPOCH) + dayCount * DAY_MS);
}

/** Formats a spreadsheet's zoneless date, given as if in UTC. Midnight means the whole day. */
export function formatWallClock(instant) {
  const isoText = new Date(Math.round(instant / 1000) * 1000).toISOString();
  return isoText.slice(0, 19).replace('T00:00:00', '');
}

/** Rewrites the times "14.30" and "14h30" after a year, and the zone "(GMT+1)", for TIME_PATTERN. */
function normalizeTime(text) {
  return text
    .replace(/\s/g, ' ')
    .replace(/(?<=\d{4},? \d\d?)[.h](?=\d\d$)/, ':')
    .replace(/\((UTC|GMT[-+\d:]*)\)$/, '$1')
    .replace(
      /(?<=(?:GMT|UTC)[+-])(\d\d?)(:\d\d)?$/,
      (_match, hours, minutes = ':00') => padNumber(hours) + minutes
    );
}

/** Splits a trailing clock time from `text`. `time` is 'HH:mm', and undefined if there is none. */
export function splitTime(text) {
  const match = text.length <= MAX_DATE_LENGTH && TIME_PATTERN.exec(normalizeTime(text));
  if (!match || Number(match.groups.hours) > 23) return { dateText: text };

  const { hours, minutes = '00', seconds = 0, meridiem, utc, offset } = match.groups;
  const hourOfDay = meridiem ? (hours % 12) + (/p/i.test(meridiem) ? 12 : 0) : hours;
  return {
    dateText: text.slice(0, match.index),
    time: `${padNumber(hourOfDay)}:${minutes}`,
    secondsMs: Math.round(seconds * 1000),
    offset: offset?.replace(/:?(\d\d)$/, ':$1') ?? (utc && 'Z'),
  };
}

/** chrono's result for the whole of `text` in `language`, or undefined. */
function parseInLanguage(text, language, reference) {
  // chrono's German needs the point after a day's number, which Todoist omits.
  const input = language === 'de' ? text.replace(/^(\d\d?) /, '$1. ') : text;
  return CHRONO_LOCALES.get(language)
    ?.casual.parse(input, reference, { forwardDate: true })
    .find((result) => result.text === input);
}

function listLanguages(text, language) {
  if (language) return [language, 'en'];
  const hasYear = /\d{4}/.test(text);
  return hasYear ? ['en', ...FALLBACK_LANGUAGES] : ['en'];
}

function parseWrittenDay(text, { today, language }) {
  const [year, month, day] = today.split('-').map(Number);
  // chrono works in the host's zone, so only calendar components go in and come out.
  const reference = new Date(year, month - 1, day, 12);
  let result;
  for (const code of listLanguages(text, language))
    result ??= parseInLanguage(text, code, reference);
  const { start, end } = result ?? {};
  if (!start || !(start.isCertain('day') || start.isCertain('weekday'))) return null;
  // The end of a range, or a time that splitTime could not read, would be lost.
  if (end || start.isCertain('hour')) return null;

  const isYearAssumed = start.isCertain('day') && !start.isCertain('year');
  const parsedYear = isYearAssumed ? year : start.get('year');
  return { day: joinDay(parsedYear, start.get('month'), start.get('day')), isYearAssumed };
}

function parseDay(text, context) {
  const yearFirst = YEAR_FIRST_PATTERN.exec(text);
  if (yearFirst) return { day: joinDay(...yearFirst.slice(1).filter(Boolean)) };

  const yearLast = YEAR_LAST_PATTERN.exec(text);
  if (!yearLast) return parseWrittenDay(text, context);
  const [, first, , second, year] = yearLast;
  const isDayFirst = first > 12 || (second <= 12 && context.dateOrder !== 'month-first');
  const [day, month] = isDayFirst ? [first, second] : [second, first];
  const fullYear = year?.padStart(4, '20') ?? context.today.slice(0, 4);
  return { day: joinDay(fullYear, month, day), isYearAssumed: !year };
}

/**
 * Returns `{ day, instant, isYearAssumed }`, or null if `text` is not a date. `instant` is null
 * without a time. `context` is `{ today, timeZone, dateOrder, language }`.
 */
export function parseDate(text, context) {
  if (text.length > MAX_DATE_LENGTH) return null;
  const fullText = SERIAL_PATTERN.test(text) ? convertSerialNumber(text) : text;
  const { dateText, time, secondsMs, offset } = splitTime(fullText);
  const date = parseDay(dateText, context);
  if (!date || !daySchema.safeParse(date.day).success || date.day < FIRST_SUPPORTED_DAY)
    return null;
  if (!time) return { ...date, instant: null };

  const minuteStart = offset
    ? Date.parse(`${date.day}T${time}${offset}`)
    : toInstant(date.day, time, context.timeZone);
  return Number.isNaN(minuteStart) ? null : { ...date, instant: minuteStart + secondsMs };
}

/**
 * Infers the order of day and month from all of a file's date `cells` (`{ line, value }`).
 * Returns `{ dateOrder }`, or `{ ambiguousDate }` with the first cell that needs the user's answer.
 */
export function inferDateOrder(cells) {
  const provenOrders = new Set();
  let ambiguousDate;
  for (const cell of cells) {
    const match = YEAR_LAST_PATTERN.exec(splitTime(cell.value).dateText);
    if (!match) continue;
    const [first, separator, second] = [Number(match[1]), match[2], Number(match[3])];
    if (first === second || Math.min(first, second) > 12) continue;
    if (second > 12) provenOrders.add('month-first');
    // No locale writes the month first with points.
    else if (first > 12 || separator === '.') provenOrders.add('day-first');
    else ambiguousDate ??= cell;
  }
  return provenOrders.size === 1 ? { dateOrder: [...provenOrders][0] } : { ambiguousDate };
}

/** The zone that an IANA name or an offset such as 'GMT -3:00' stands for, or null. */
export function parseTimeZone(text) {
  const [, sign, hours, minutes] = /^(?:GMT|UTC) ?([+-])(\d\d?):(\d\d)$/i.exec(text) ?? [];
  if (!sign) return /^[\w/+-]+$/.test(text) && isValidTimeZone(text) ? text : null;
  if (minutes !== '00') return `${sign}${padNumber(hours)}:${minutes}`;
  // The signs of the Etc zones are inverted.
  return parseTimeZone(`Etc/GMT${sign === '-' ? '+' : '-'}${Number(hours)}`);
}
