import { createDayGrouper, getRescheduleFields, listWeeks } from './calendarDays.js';

const JANUARY = { firstDay: '2027-01-01', lastDay: '2027-01-31' };

test.each([
  [1, '2026-12-28', '2027-01-31'],
  [0, '2026-12-27', '2027-02-06'],
  [6, '2026-12-26', '2027-02-05'],
])('with week start %i, January 2027 runs from %s to %s', (weekStart, firstDay, lastDay) => {
  const days = listWeeks(JANUARY, weekStart).flat();
  expect([days[0], days.at(-1)]).toEqual([firstDay, lastDay]);
});

test('a day deadline that ends in Los Angeles is on its own day in New York', () => {
  const task = { dueDay: '2027-03-10', deadline: Date.parse('2027-03-11T07:59:59.999Z') };
  const groupByDay = createDayGrouper(['2027-03-10', '2027-03-11'], 'America/New_York');
  expect(groupByDay([task]).get('2027-03-10')).toEqual([task]);
});

test('18:00Z on 4 May is on 5 May in Singapore', () => {
  const task = { dueDay: null, deadline: Date.parse('2027-05-04T18:00Z') };
  const groupByDay = createDayGrouper(['2027-05-04', '2027-05-05'], 'Asia/Singapore');
  expect(groupByDay([task]).get('2027-05-05')).toEqual([task]);
});

test('a rescheduled day deadline stays a day', () => {
  expect(getRescheduleFields({ dueDay: '2027-03-10' }, '2027-03-12', 'UTC')).toEqual({
    dueDay: '2027-03-12',
  });
});

test('a rescheduled time keeps its clock time across a daylight saving change', () => {
  const task = { dueDay: null, deadline: Date.parse('2027-03-27T08:00Z') };
  expect(getRescheduleFields(task, '2027-03-29', 'Europe/Berlin')).toEqual({
    deadline: Date.parse('2027-03-29T07:00Z'),
  });
});
