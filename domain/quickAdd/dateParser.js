import { casual } from 'chrono-node/en';
import { addMonths } from 'date-fns/addMonths';
import { isFriday } from 'date-fns/isFriday';
import { lightFormat } from 'date-fns/lightFormat';
import { nextFriday } from 'date-fns/nextFriday';
import { nextMonday } from 'date-fns/nextMonday';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { getUpcomingDayOfMonth } from '../repeats/repeatDays.js';

/** Parsed as a time, so that chrono merges it with a neighbouring day. */
export const END_OF_DAY_PATTERN = /\b(?:eod|end of (?:the )?day)\b/i;

const formatLocalDay = (date) => lightFormat(date, 'yyyy-MM-dd');

// Deadline phrases that chrono lacks, or reads as "the same day, a week or a month later".
const DEADLINE_PHRASES = [
  [
    /\b(?:eow|end of (?:the |this )?week)\b/i,
    (today) => (isFriday(today) ? today : nextFriday(today)),
  ],
  [/\bnext week\b/i, (today) => nextMonday(today)],
  [/\bnext month\b/i, (today) => startOfMonth(addMonths(today, 1))],
  [
    /(?<=\b(?:on|by|due) )the (3[01]|[12]\d|[1-9])(?:st|nd|rd|th)\b(?! of)/i,
    (today, match) => parseISO(getUpcomingDayOfMonth(formatLocalDay(today), Number(match[1]))),
  ],
];

const END_OF_DAY_PARSER = {
  pattern: () => END_OF_DAY_PATTERN,
  extract: () => ({ hour: 23, minute: 59 }),
};

const parser = casual.clone();
parser.parsers.unshift(
  END_OF_DAY_PARSER,
  ...DEADLINE_PHRASES.map(([pattern, getDate]) => ({
    pattern: () => pattern,
    extract(context, match) {
      const date = getDate(context.refDate, match);
      return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
    },
  }))
);

/**
 * Returns chrono's results for `text`. chrono ignores IANA zones, so its reference is the start of
 * `today` on the host's clock, and callers read only calendar components from the results.
 */
export const parseDates = (text, today) =>
  parser.parse(text, parseISO(today), { forwardDate: true });

/** Returns the length in milliseconds of a relative phrase such as "in 2 hours". */
export const parseDuration = (phrase) => parser.parseDate(phrase, new Date(0)).getTime();

export const getComponentsDay = (components) =>
  formatLocalDay(
    new Date(components.get('year'), components.get('month') - 1, components.get('day'))
  );
