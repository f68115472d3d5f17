import { getRepeatChange } from './repeatChange.js';

const CALENDAR = { today: '2027-01-07', timeZone: 'Europe/Berlin' };
const MONDAYS = { unit: 'week', interval: 1, from: 'deadline', weekdays: [1] };

test('gives a task with no deadline its first matching day', () => {
  expect(getRepeatChange({ deadline: null }, MONDAYS, CALENDAR).dueDay).toBe('2027-01-11');
});

test('leaves an existing deadline unchanged', () => {
  expect(Object.keys(getRepeatChange({ deadline: 1 }, MONDAYS, CALENDAR))).toEqual(['repeat']);
});

test.each([{ unit: 'month' }, { weekdays: [] }])('omits weekdays for %j', (overrides) => {
  const { repeat } = getRepeatChange({ deadline: 1 }, { ...MONDAYS, ...overrides }, CALENDAR);
  expect(repeat).not.toHaveProperty('weekdays');
});

test('keeps the anchor when the interval changes', () => {
  const anchor = { day: '2027-02-28', dayOfMonth: 30 };
  const rule = { unit: 'month', interval: 2, from: 'deadline' };
  expect(
    getRepeatChange({ deadline: 1, repeat: { anchor } }, rule, CALENDAR).repeat.anchor
  ).toEqual(anchor);
});
