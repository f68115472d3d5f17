import { findRepeatPhrase } from '../quickAdd/repeatPhrase.js';
import { repeatSchema } from '../repeats/repeatSchema.js';
import { keepUnreadValue } from './items.js';

const MAX_PHRASE_LENGTH = 200;
const UNITS_BY_FREQUENCY = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

/** The repeat that equals an RRULE for a task due on `day`, or null if the app has none. */
function parseRecurrenceRule(rule, day = '') {
  const parts = [...rule.toUpperCase().matchAll(/(\w+)=([^;]*)/g)].map((match) => match.slice(1));
  const {
    FREQ,
    INTERVAL = 1,
    BYDAY,
    BYMONTH,
    BYMONTHDAY,
    WKST,
    ...unsupportedParts
  } = Object.fromEntries(parts);
  const [, month, dayOfMonth] = day.split('-').map(Number);
  const isDailyOnWeekdays = FREQ === 'DAILY' && BYDAY && Number(INTERVAL) === 1;
  const repeat = {
    unit: isDailyOnWeekdays ? 'week' : UNITS_BY_FREQUENCY[FREQ],
    interval: Number(INTERVAL),
    from: 'deadline',
    ...(BYDAY && {
      weekdays: BYDAY.split(',')
        .map((code) => WEEKDAY_CODES.indexOf(code))
        .sort(),
    }),
  };
  const isEquivalent =
    Object.keys(unsupportedParts).length === 0 &&
    (!BYDAY || repeat.unit === 'week') &&
    (!BYMONTH || (repeat.unit === 'year' && Number(BYMONTH) === month)) &&
    (!BYMONTHDAY || Number(BYMONTHDAY) === dayOfMonth);
  return isEquivalent && repeatSchema.safeParse(repeat).success ? repeat : null;
}

/** The English repeat phrase that `text` starts with, and the `remainder` after it; or null. */
export function parseRepeatPhrase(text) {
  const phrase = text.length <= MAX_PHRASE_LENGTH ? findRepeatPhrase(text.toLowerCase()) : null;
  return phrase?.start === 0 ? { ...phrase, remainder: text.slice(phrase.end).trim() } : null;
}

function parseRepeat(text, day) {
  if (text.length <= MAX_PHRASE_LENGTH && /FREQ=/i.test(text))
    return parseRecurrenceRule(text, day);
  const phrase = parseRepeatPhrase(text);
  const isOnDueDay = !phrase?.dayOfMonth || phrase.dayOfMonth === Number(day?.slice(8));
  return phrase && !phrase.remainder && isOnDueDay ? phrase.repeat : null;
}

/** Sets the repeat of `item`, which is due on `day`, from an RRULE or an English phrase. */
export function setRepeat(item, text, day) {
  if (!text || /^(no|none|never|false)$/i.test(text)) return;
  item.repeat = parseRepeat(text, day);
  if (!item.repeat) keepUnreadValue(item, 'unsupported_repeat', 'Repeat', text);
}
