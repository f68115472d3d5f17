import { HOUR_MS } from '../days.js';
import { getPeriod, listTrendPeriods } from './periods.js';

test.each([
  ['2027-03-28', 'Europe/Berlin', 23],
  ['2027-11-07', 'America/New_York', 25],
  ['2027-09-05', 'America/Santiago', 23],
  ['2027-04-04', 'Australia/Lord_Howe', 24.5],
])('%s in %s lasts %d hours', (day, timeZone, expectedHours) => {
  const { start, end } = getPeriod({ unit: 'day', day, timeZone, weekStart: 1 });
  expect((end - start) / HOUR_MS).toBe(expectedHours);
});

test.each([
  [0, '2027-01-03', '2027-01-09'],
  [1, '2027-01-04', '2027-01-10'],
  [6, '2027-01-02', '2027-01-08'],
])('with weekStart %i the week runs from %s to %s', (weekStart, firstDay, lastDay) => {
  const period = getPeriod({ unit: 'week', day: '2027-01-08', timeZone: 'UTC', weekStart });
  expect(period).toMatchObject({ firstDay, lastDay });
});

test('the month before 31 March is February', () => {
  const period = getPeriod({ unit: 'month', day: '2027-03-31', timeZone: 'UTC', weekStart: 1 }, -1);
  expect(period).toMatchObject({ firstDay: '2027-02-01', lastDay: '2027-02-28' });
});

test('a trend has 12 periods and ends with the anchor’s', () => {
  const periods = listTrendPeriods({
    unit: 'month',
    day: '2027-01-08',
    timeZone: 'UTC',
    weekStart: 1,
  });
  expect(periods).toHaveLength(12);
  expect([periods[0].firstDay, periods[11].firstDay]).toEqual(['2026-02-01', '2027-01-01']);
});
