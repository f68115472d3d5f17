import { getNextOccurrenceFields } from '../repeats/nextOccurrence.js';
import { repeatSchema } from '../repeats/repeatSchema.js';
import { parseQuickAdd } from './parseQuickAdd.js';

// Thursday 7 January 2027, 10:00 in Berlin.
const CLOCK = { now: Date.parse('2027-01-07T09:00Z'), timeZone: 'Europe/Berlin' };

test.each([
  ['today', '2027-01-07'],
  ['tonight', '2027-01-07'],
  ['by eod', '2027-01-07'],
  ['thursday', '2027-01-07'],
  ['tomorrow', '2027-01-08'],
  ['by Friday', '2027-01-08'],
  ['by Friday EOD', '2027-01-08'],
  ['eod friday', '2027-01-08'],
  ['in 2 months', '2027-03-07'],
  ['in a year', '2028-01-07'],
  ['due fri', '2027-01-08'],
  ['by the end of the week', '2027-01-08'],
  ['on sat', '2027-01-09'],
  ['this weekend', '2027-01-09'],
  ['in 3 days', '2027-01-10'],
  ['next week', '2027-01-11'],
  ['next friday', '2027-01-15'],
  ['friday next week', '2027-01-15'],
  ['on the 15th', '2027-01-15'],
  ['in two weeks', '2027-01-21'],
  ['by end of month', '2027-01-31'],
  ['next month', '2027-02-01'],
  ['by the 3rd', '2027-02-03'],
  ['2027-03-10', '2027-03-10'],
  ['May 1', '2027-05-01'],
  ['on the 1st of May', '2027-05-01'],
  ['25/12/2027', '2027-12-25'],
  ['3 Jan', '2028-01-03'],
])('reads the day in "Pay rent %s"', (phrase, dueDay) => {
  expect(parseQuickAdd(`Pay rent ${phrase}`, CLOCK)).toMatchObject({
    title: 'Pay rent',
    dueDay,
    deadline: null,
  });
});

test.each([
  ['3pm', '2027-01-07T14:00Z'],
  ['15:30', '2027-01-07T14:30Z'],
  ['at noon', '2027-01-07T11:00Z'],
  ['in 2 hours', '2027-01-07T11:00Z'],
  ['9am', '2027-01-08T08:00Z'],
  ['tomorrow at 9', '2027-01-08T08:00Z'],
  ['tomorrow at 3', '2027-01-08T14:00Z'],
  ['tomorrow 05:00', '2027-01-08T04:00Z'],
  ['tomorrow 2-3pm', '2027-01-08T13:00Z'],
  ['2–3pm tomorrow', '2027-01-08T13:00Z'],
  ['tomorrow from 2-3pm', '2027-01-08T13:00Z'],
  ['tomorrow 5-6am', '2027-01-08T04:00Z'],
  ['tomorrow 11-1pm', '2027-01-08T10:00Z'],
  ['tomorrow 09:00-10:00', '2027-01-08T08:00Z'],
  ['friday 10pm - 1am', '2027-01-08T21:00Z'],
  ['tonight at 8', '2027-01-07T19:00Z'],
  ['friday by 5pm', '2027-01-08T16:00Z'],
  ['friday midnight', '2027-01-08T22:59Z'],
  ['friday 3pm EST', '2027-01-08T20:00Z'],
  ['thursday 9am', '2027-01-14T08:00Z'],
  ['July 1 at 10am', '2027-07-01T08:00Z'],
])('reads the instant in "Pay rent %s"', (phrase, expected) => {
  expect(parseQuickAdd(`Pay rent ${phrase}`, CLOCK)).toMatchObject({
    title: 'Pay rent',
    dueDay: null,
    deadline: Date.parse(expected),
  });
});

test.each([
  ['Call Kim tomorrow about the offer', 'Call Kim about the offer'],
  ['Tomorrow call Kim at 3pm', 'call Kim'],
  ['Friday: send the deck', 'send the deck'],
  ['Send the deck, friday.', 'Send the deck'],
  ['Book room 12 tomorrow', 'Book room 12'],
  ['Pay Kim 12.50 friday', 'Pay Kim 12.50'],
  ['Turn the heating on tomorrow', 'Turn the heating on'],
  ['Report every friday at 4', 'Report'],
  ['At 3pm get milk', 'get milk'],
  ["Send Monday's notes friday", "Send Monday's notes"],
  ['Send the deck friday @nobody', 'Send the deck @nobody'],
])('takes only the date from "%s"', (text, title) => {
  expect(parseQuickAdd(text, CLOCK).title).toBe(title);
});

test.each([
  ['Pacific/Auckland', '2027-01-09'],
  ['America/Los_Angeles', '2027-01-08'],
])('counts "tomorrow" from the day in %s', (timeZone, dueDay) => {
  const now = Date.parse('2027-01-07T20:00Z');
  expect(parseQuickAdd('Pay rent tomorrow', { now, timeZone }).dueDay).toBe(dueDay);
});

describe('repeats', () => {
  test.each([
    ['daily', { unit: 'day' }, '2027-01-07'],
    ['every 3 days', { unit: 'day', interval: 3 }, '2027-01-07'],
    ['every! 3 days', { unit: 'day', interval: 3, from: 'completion' }, '2027-01-07'],
    ['every week after completion', { unit: 'week', from: 'completion' }, '2027-01-07'],
    ['every weekday', { unit: 'week', weekdays: [1, 2, 3, 4, 5] }, '2027-01-07'],
    ['every Mon, Wed and Fri', { unit: 'week', weekdays: [1, 3, 5] }, '2027-01-08'],
    ['on mondays', { unit: 'week', weekdays: [1] }, '2027-01-11'],
    ['every other tuesday', { unit: 'week', interval: 2, weekdays: [2] }, '2027-01-12'],
    ['every 2 weeks starting monday', { unit: 'week', interval: 2 }, '2027-01-11'],
    ['every month from 30 Jan', { unit: 'month' }, '2027-01-30'],
    ['monthly on the 1st', { unit: 'month' }, '2027-02-01'],
    ['on the 15th of every month', { unit: 'month' }, '2027-01-15'],
    ['every quarter', { unit: 'month', interval: 3 }, '2027-01-07'],
    ['every year on May 1', { unit: 'year' }, '2027-05-01'],
  ])('reads "Water plants %s"', (phrase, rule, dueDay) => {
    const result = parseQuickAdd(`Water plants ${phrase}`, CLOCK);
    expect(result).toMatchObject({ title: 'Water plants', dueDay });
    expect(repeatSchema.parse(result.repeat)).toEqual({ interval: 1, from: 'deadline', ...rule });
  });

  test("starts on the next matching day once today's time has passed", () => {
    expect(parseQuickAdd('Stand-up every thursday 9am', CLOCK).deadline).toBe(
      Date.parse('2027-01-14T08:00Z')
    );
  });

  test('returns to the 31st when the series starts in a shorter month', () => {
    const clock = { ...CLOCK, now: Date.parse('2027-02-07T09:00Z') };
    const task = parseQuickAdd('Close the books monthly on the 31st', clock);
    const next = getNextOccurrenceFields(task, { ...clock, completedAt: clock.now });
    expect([task.dueDay, next.dueDay]).toEqual(['2027-02-28', '2027-03-31']);
  });
});
