import { getComponentsDay, parseDates, parseDuration } from './dateParser.js';
import { getPreviousWord, isPhraseEnd, MASK_CHARACTER } from './phraseContext.js';

const LATEST_IMPLIED_AFTERNOON_HOUR = 6;

// After these words a date is the task's subject ("notes from Monday"), not its deadline.
const SUBJECT_PREDECESSOR_PATTERN =
  /^(?:a|an|the|my|our|of|for|from|to|about|since|until|till|after|and|or|not|every|each|other|first|second|third|fourth|last|\d+(?:st|nd|rd|th)|black|cyber|good|casual|easter)$/;
const LEAD_IN_PATTERN = new RegExp(
  `(?:\\b(?:due(?: by| on| at)?|by|before|on|at|starting(?: on| from)?)|(?<=${MASK_CHARACTER} )from)(?: the)? +$`,
  'i'
);
const RELATIVE_DEADLINE_PATTERN =
  /^(?:in|within) (?!.*\b(?:sec|few|several|the))|from (?:now|today)/i;
const EXPLICIT_TIME_PATTERN = /\d ?[ap]\.?m\b|noon|midnight|\bat \d+:\d\d|^\d\d:\d[05]$/i;
const ORDINARY_WORD_PATTERN = /^(?:sat|sun|weekend|weekday)$/i;
const NON_DATE_PATTERN = /\bSAT$|^(?:[Nn]ow|NOW|tmp)\b/;
const ADVERB_PATTERN = /^(?:today|tonight|tomorrow|on |at |in )/i;
const NUMERIC_DATE_PATTERN = /(?<![\d:-])\d{1,2}(?:\/\d{1,2}|([.-])\d{1,2}\1\d)/;
// chrono reads any short word after a time as a zone: "get" is Georgia's, "cat" Central Africa's.
const FALSE_ZONE_PATTERN = /(?<=[\dm] )(?:art|cat|eat|get|pet|wet|west|east)\b/g;

const hasDay = ({ start }) => start.isCertain('day') || start.isCertain('weekday');
const hasTime = ({ start }) => start.isCertain('hour');

/** "3/4" and "24/7" are rarely dates, and "3/4/2027" depends on the writer's country. */
function isAmbiguousNumericDate({ text, start }) {
  return NUMERIC_DATE_PATTERN.test(text) && !(/\d{4}/.test(text) && start.get('day') > 12);
}

function hasDeadlineForm(result, hasLeadIn) {
  if (result.end || isAmbiguousNumericDate(result) || NON_DATE_PATTERN.test(result.text))
    return false;
  if (result.tags().has('result/relativeDate')) return RELATIVE_DEADLINE_PATTERN.test(result.text);
  if (hasDay(result)) return hasLeadIn || !ORDINARY_WORD_PATTERN.test(result.text);
  return hasTime(result) && (hasLeadIn || EXPLICIT_TIME_PATTERN.test(result.text));
}

function hasDeadlinePosition(text, result, { start, end }) {
  const isInsideWord = /\S/.test(text[start - 1] ?? '') || /^\S\w/.test(text.slice(end));
  if (isInsideWord || SUBJECT_PREDECESSOR_PATTERN.test(getPreviousWord(text, start))) return false;
  return (
    isPhraseEnd(text, end) ||
    (hasDay(result) && hasTime(result)) ||
    (start === 0 && (start < result.index || ADVERB_PATTERN.test(result.text)))
  );
}

function getTime({ text, start }) {
  const hour = start.get('hour');
  const isImpliedAfternoon =
    !start.isCertain('meridiem') &&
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
  const searchText = text.replace(FALSE_ZONE_PATTERN, (word) => '_'.repeat(word.length));
  return parseDates(searchText, today).flatMap((result) => {
    const leadIn = LEAD_IN_PATTERN.exec(text.slice(0, result.index));
    const end = result.index + result.text.replace(/,$/, '').length;
    const span = { start: leadIn?.index ?? result.index, end };
    if (!hasDeadlineForm(result, leadIn !== null)) return [];
    if (!hasDeadlinePosition(text, result, span)) return [];
    const value = getValue(result, now);
    return value.day && value.day < today ? [] : [{ ...span, value }];
  });
}
