import { formatDayForReader, formatTimeForReader } from './dateFormats.js';

test.each([
  ['US', 'May 4'],
  ['JP', 'May 4'],
  ['DE', '4 May'],
  ['BR', '4 May'],
  [undefined, '4 May'],
])('a day in the region %s reads "%s"', (region, expected) => {
  const options = { day: 'numeric', month: 'short' };
  expect(formatDayForReader('2027-05-04', options, { region })).toBe(expected);
});

test.each([
  [{ region: 'US', uses24HourClock: true }, /^18:00$/],
  [{ region: 'AU', uses24HourClock: false }, /^6:00\spm$/],
  [{ region: 'US' }, /^6:00\sPM$/],
  [{}, /^18:00$/],
])('a time for the reader %j matches %s', (reader, expected) => {
  const instant = Date.parse('2027-05-04T18:00Z');
  expect(formatTimeForReader(instant, { ...reader, timeZone: 'UTC' })).toMatch(expected);
});
