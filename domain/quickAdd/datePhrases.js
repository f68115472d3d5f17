import { countDaysBetween, DAY_MS } from '../days.js';
import { END_OF_DAY_PATTERN, getComponentsDay, parseDates, parseDuration } from './dateParser.js';
import { getPreviousWord, isPhraseEnd, MASK_CHARACTER } from './phraseContext.js';

const LATEST_IMPLIED_AFTERNOON_HOUR = 6;
const MAX_DAYS_AHEAD = 50 * 365;

// After these words a date is the task's subject ("notes from Monday"), not its deadline.
const SUBJECT_PREDECESSOR_PATTERN =
  /^(?:a|an|the|my|our|of|for|from|to|about|since|until|till|after|and|or|not|every|each|other|first|second|third|fourth|last|\d+(?:st|nd|rd|th)|black|cyber|good|casual|easter)$/;
const LEAD_IN_PATTERN = new RegExp(
  `(?:\\b(?:due(?: by| on| at)?|by|before|on|at|starting(?: on| from)?)|(?<=${MASK_CHARACTER} )from)(?: the)? +$`,
  'i'
);
const RELATIVE_DEADLINE_PATTERN =
  /^(?:in|within) (?!.*\b(?:sec|few|several|the)|\d+ [a-z]$)|from (?:now|today)/i;
// These are times on their own; the next pattern's are times only beside a day or a repeat.
const EXPLICIT_TIME_PATTERN =
  /\d ?[ap]\.?m\b|noon|midnight|eod|end of|\bat \d+:\d\d|^\d\d:\d[05]$/i;
const LIKELY_TIME_PATTERN = /\bat \d|\d:\d[05]\b|clock/i;
// "2-3pm" and "14:00 - 15:00", but neither "room 4 - 3pm" nor "move 2pm to 3pm".
const TIME_RANGE_PATTERN = /\d[-–]\d+(?::\d\d)? ?[ap]\.?m|(?:[ap]m|:\d\d) ?[-–] ?\d/i;
const ORDINARY_WORD_PATTERN = /^(?:sat|sun|weekend|weekday)$/i;
const NON_DATE_PATTERN = /\bSAT$|^(?:[Nn]ow|NOW|tmp)\b/;
const ADVERB_PATTERN = /^(?:today|tonight|tomorrow|on |at |in )/i;
const NUMERIC_DATE_PATTERN = /(?<![\d:-])\d{1,2}(?:\/\d{1,2}|([.-])\d{1,2}\1\d)/;

// Text that chrono would merge into a neighbouring date, so it is hidden from chrono.
const MISREAD_PATTERNS = [
  // A word as a time zone: "get" is Georgia's, and "cat" is Central Africa's.
  /(?<=[\dm] )(?:art|cat|eat|get|pet|wet|west|east)\b/g,
  // A number as a time: "room 12 tomorrow", "pay 12.50 friday".
  /(?<!\S|\b(?:at|by) )\d+(?= (?:today|tonight|tomorrow)\b)/gi,
  /(?<!\S|\b(?:at|by) )\d+\.\d+(?!\S| [ap]m\b)/gi,
];

const isRelative = (result) => result.tags().has('result/relativeDate');
const hasDay = (result) =>
  isRelative(result) || result.start.isCertain('day') || result.start.isCertain('weekday');
const hasTime = ({ start }) => start.isCertain('hour');

/** "3/4" and "24/7" are rarely dates, and "3/4/2027" depends on the writer's country. */
function isAmbiguousNumericDate({ text, start }) {
  return NUMERIC_DATE_PATTERN.test(text) && !(/\d{4}/.test(text) && start.get('day') > 12);
}

/** Only a range of times, shorter than a day, gives a deadline: its start. */
function isAmbiguousRange({ text, start, end }) {
  if (!end) return false;
  return !TIME_RANGE_PATTERN.test(text) || end.date() - start.date() >= DAY_MS;
}

function hasDeadlineForm(result, { hasLeadIn, followsToken }) {
  const { text } = result;
  if (isAmbiguousRange(result) || isAmbiguousNumericDate(result)) return false;
  if (NON_DATE_PATTERN.test(text)) return false;
  if (isRelative(result)) return RELATIVE_DEADLINE_PATTERN.test(text);
  if (!hasTime(result)) return hasDay(result) && (hasLeadIn || !ORDINARY_WORD_PATTERN.test(text));
  if (hasLeadIn || EXPLICIT_TIME_PATTERN.test(text)) return true;
  return (hasDay(result) || followsToken) && LIKELY_TIME_PATTERN.test(text);
}

function hasDeadlinePosition(text, result, { start, end, hasLeadIn }) {
  const isInsideWord = /\S/.test(text[start - 1] ?? '') || /^\S\w/.test(text.slice(end));
  if (isInsideWord || SUBJECT_PREDECESSOR_PATTERN.test(getPreviousWord(text, start))) return false;
  return (
    isPhraseEnd(text, end) ||
    (hasDay(result) && EXPLICIT_TIME_PATTERN.test(result.text)) ||
    (start === 0 && (hasLeadIn || ADVERB_PATTERN.test(result.text)))
  );
}

/** Returns the span of `result` in `text`, with a lead-in such as "by" or "due". */
function getSpan(text, result) {
  const precedingText = text.slice(0, result.index);
  const leadIn = LEAD_IN_PATTERN.exec(precedingText);
  // In "turn it on tomorrow", "on" belongs to the verb.
  const hasLeadIn =
    leadIn !== null && !(/^on/i.test(leadIn[0]) && ADVERB_PATTERN.test(result.text));
  return {
    start: hasLeadIn ? leadIn.index : result.index,
    end: result.index + result.text.replace(/,$/, '').length,
    hasLeadIn,
    followsToken: precedingText.trimEnd().endsWith(MASK_CHARACTER),
  };
}

function isInRange({ start }, today) {
  const dayCount = countDaysBetween(today, getComponentsDay(start));
  return dayCount >= 0 && dayCount <= MAX_DAYS_AHEAD;
}

function getTime({ text, start, end }) {
  const hour = start.get('hour');
  const isImpliedAfternoon =
    !start.isCertain('meridiem') &&
    !end?.isCertain('meridiem') &&
    hour >= 1 &&
    hour <= LATEST_IMPLIED_AFTERNOON_HOUR &&
    !/0\d:/.test(text);
  return [isImpliedAfternoon ? hour + 12 : hour, start.get('minute')]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

function getValue(result, now) {
  if (result.tags().has('result/relativeDateAndTime')) {
    return { instant: now + parseDuration(result.text) };
  }
  const { start } = result;
  if (END_OF_DAY_PATTERN.test(result.text)) return { day: getComponentsDay(start) };
  // "Friday midnight" means the end of Friday, where chrono gives its start.
  const time = /midnight/i.test(result.text) ? '23:59' : getTime(result);
  return {
    ...(hasDay(result) && { day: getComponentsDay(start), isWeekday: !start.isCertain('day') }),
    ...(hasTime(result) && { time }),
    ...(start.isCertain('timezoneOffset') && { utcOffset: start.get('timezoneOffset') }),
  };
}

/**
 * Returns `{ start, end, value }` for each phrase of `text` that clearly states a deadline.
 * `value` holds `instant`, or `day` (with `isWeekday`) and/or `time` (with `utcOffset` in minutes).
 */
export function findDatePhrases(text, { now, today }) {
  const searchText = MISREAD_PATTERNS.reduce(
    (value, pattern) => value.replace(pattern, (match) => '_'.repeat(match.length)),
    text
  );
  return parseDates(searchText, today).flatMap((result) => {
    const span = getSpan(text, result);
    const isDeadline =
      hasDeadlineForm(result, span) &&
      hasDeadlinePosition(text, result, span) &&
      isInRange(result, today);
    return isDeadline ? [{ start: span.start, end: span.end, value: getValue(result, now) }] : [];
  });
}
