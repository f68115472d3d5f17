import { MAX_REPEAT_INTERVAL, WORKING_WEEKDAYS } from '../repeats/repeatSchema.js';
import { getPreviousWord, isPhraseEnd } from './phraseContext.js';

const WEEKDAY_PREFIXES = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WEEKEND_DAYS = [0, 6];
const INTERVAL_WORDS = { other: 2, two: 2, three: 3, four: 4, five: 5, six: 6 };
const PERIODS = [
  { names: ['day', 'daily', 'everyday'], unit: 'day', length: 1 },
  { names: ['morning'], unit: 'day', length: 1 },
  { names: ['week', 'weekly'], unit: 'week', length: 1 },
  { names: ['fortnight', 'fortnightly'], unit: 'week', length: 2 },
  { names: ['month', 'monthly'], unit: 'month', length: 1 },
  { names: ['quarter', 'quarterly'], unit: 'month', length: 3 },
  { names: ['year', 'yearly', 'annually'], unit: 'year', length: 1 },
];
const NON_SCHEDULE_PREDECESSORS = new Set('a an the my our to from of for or vs not'.split(' '));

const WEEKDAY =
  '(?:(?:sun|mon|tues|wednes|thurs|fri|satur)days?|sun|mon|tues?|wed|thu(?:rs?)?|fri|sat)';
const WEEKDAY_LIST = `(?:(?:weekday|workday|weekend)s?|${WEEKDAY}(?:(?:,? and |, ?| ?[/&] ?| )${WEEKDAY})*)`;
const EVERY = '(?:every!?|each)';
const INTERVAL = `(?:(?<interval>\\d+|${Object.keys(INTERVAL_WORDS).join('|')}) )?`;
const ORDINAL = '(?<dayOfMonth>3[01]|[12]\\d|[1-9])(?:st|nd|rd|th)';
const ON_DAYS = `(?: (?:on )?(?<weekdays>${WEEKDAY_LIST})| on the ${ORDINAL})?`;
const NOUNS = PERIODS.map(({ names }) => names[0]).join('|');
const ADVERBS = PERIODS.flatMap(({ names }) => names.slice(1)).join('|');

const PHRASE_PATTERNS = [
  `${EVERY} ${INTERVAL}(?<period>${NOUNS})s?${ON_DAYS}`,
  `${EVERY} ${INTERVAL}(?<weekdays>${WEEKDAY_LIST})`,
  `${EVERY} ${ORDINAL}(?: of the month)?`,
  `on the ${ORDINAL} of (?:every|each) month`,
  `(?<period>${ADVERBS})${ON_DAYS}`,
  `on (?=\\w+days\\b)(?<weekdays>${WEEKDAY_LIST})`,
].map((source) => new RegExp(`(?<!\\S)${source}(?: (?:after|from) completion)?\\b`, 'gi'));

// As in "Read the Design Weekly".
const PROPER_NOUN_PATTERN = /^[A-Z][a-z]+ly$/;
const FIRST_DATE_PATTERN =
  /^ +(?:\d|(?:from|starting|today|tomorrow|next|noon)\b|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)\w* \d)/i;

function parseWeekdays(list) {
  if (/^(?:weekday|workday)/.test(list)) return WORKING_WEEKDAYS;
  if (list.startsWith('weekend')) return WEEKEND_DAYS;
  return WEEKDAY_PREFIXES.flatMap((prefix, weekday) => (list.includes(prefix) ? [weekday] : []));
}

function parseMatch(match) {
  const getGroup = (name) => match.groups[name]?.toLowerCase();
  const weekdays = getGroup('weekdays');
  const dayOfMonth = getGroup('dayOfMonth');
  const periodName = getGroup('period') ?? (weekdays ? 'week' : 'month');
  const { unit, length } = PERIODS.find(({ names }) => names.includes(periodName));
  const count = INTERVAL_WORDS[getGroup('interval')] ?? Number(getGroup('interval') ?? 1);
  return {
    start: match.index,
    end: match.index + match[0].length,
    dayOfMonth: dayOfMonth ? Number(dayOfMonth) : null,
    repeat: {
      unit,
      interval: count * length,
      from: /!|completion/i.test(match[0]) ? 'completion' : 'deadline',
      ...(weekdays && { weekdays: parseWeekdays(weekdays) }),
    },
  };
}

const isConsistent = ({ repeat, dayOfMonth }) =>
  repeat.interval >= 1 &&
  repeat.interval <= MAX_REPEAT_INTERVAL &&
  (!repeat.weekdays || repeat.unit === 'week') &&
  (!dayOfMonth || repeat.unit === 'month');

const isUsedAsSchedule = (text, { start, end }) =>
  !PROPER_NOUN_PATTERN.test(text.slice(start, end)) &&
  !NON_SCHEDULE_PREDECESSORS.has(getPreviousWord(text, start)) &&
  (isPhraseEnd(text, end) || FIRST_DATE_PATTERN.test(text.slice(end)));

/** Returns `{ repeat, dayOfMonth, start, end }` for an English repeat phrase in `text`, or null. */
export function findRepeatPhrase(text) {
  const phrases = PHRASE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)].map(parseMatch));
  return phrases.find((phrase) => isConsistent(phrase) && isUsedAsSchedule(text, phrase)) ?? null;
}
