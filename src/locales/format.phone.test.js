import '@formatjs/intl-datetimeformat/polyfill-force.js';

import { describeChange } from './describeChange';
import { describeDeadline } from './describeDeadline';
import { describeError } from './describeError';
import { formatDateTime, formatFileSize } from './format';

// The forced polyfill above gives these tests the Intl.DateTimeFormat that Hermes runs.
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const NOW = Date.parse('2027-01-07T10:00Z');

const createDayTask = (dueDay) => ({ dueDay, deadline: Date.parse(`${dueDay}T23:59:59.999Z`) });
const createTimedTask = (instant) => ({ dueDay: null, deadline: Date.parse(instant) });

test.each([
  ['2 days late', 'danger', createDayTask('2027-01-05')],
  ['1 day late', 'danger', createDayTask('2027-01-06')],
  ['Late · 09:00', 'danger', createTimedTask('2027-01-07T09:00Z')],
  ['Today 17:00', 'warning', createTimedTask('2027-01-07T17:00Z')],
  ['Tomorrow', 'neutral', createDayTask('2027-01-08')],
  ['Mon', 'neutral', createDayTask('2027-01-11')],
  ['14 Jan', 'neutral', createDayTask('2027-01-14')],
  ['14 Jan 2028', 'neutral', createDayTask('2028-01-14')],
  ['Yesterday', 'neutral', { ...createDayTask('2027-01-06'), status: 'done' }],
])('a deadline reads "%s" in the %s tone', (label, tone, task) => {
  expect(describeDeadline(task, NOW, 'UTC')).toEqual({ label, tone });
});

test('a day deadline reads as that day in New York', () => {
  const task = { dueDay: '2027-03-10', deadline: Date.parse('2027-03-11T07:59:59.999Z') };
  expect(describeDeadline(task, NOW, 'America/New_York').label).toBe('10 Mar');
});

test('an instant reads in the zone of the profile', () => {
  expect(formatDateTime(Date.parse('2027-05-04T18:00Z'), 'Asia/Singapore', NOW)).toBe(
    '5 May, 02:00'
  );
});

test.each([
  [0, '0 B'],
  [421_888, '412 KB'],
  [1.5 * 1024 ** 2, '1.5 MB'],
  [1024 ** 3 - 50_000, '1 GB'],
  [100 * 1024 ** 3, '100 GB'],
])('%i bytes read as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

test('describeError finds a reason in a feature namespace', () => {
  expect(describeError({ details: { reason: 'wrong_credentials' } })).toBe(
    'That email and password don’t match.'
  );
});

test('describeError hides the message of an unexpected error', () => {
  expect(describeError(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.'
  );
});

test('describeChange keeps typed text whole and names other fields', () => {
  const payload = { ownerId: 'ben', status: 'in_progress', notes: '{{a}} $t(b)', dueDay: null };
  expect(describeChange({ kind: 'update', payload }, { timeZone: 'UTC' })).toBe(
    '{{a}} $t(b)\nStatus: In progress\nOwner: a former member\nDeadline: none'
  );
});
