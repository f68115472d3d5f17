import { getNextOccurrenceFields } from './nextOccurrence.js';
import { repeatSchema, WORKING_WEEKDAYS } from './repeatSchema.js';

const BERLIN = 'Europe/Berlin';
const BEFORE_ALL_DEADLINES = '2026-01-01T12:00Z';

const buildRepeat = (unit, overrides) => ({ unit, interval: 1, from: 'deadline', ...overrides });

const completeTask = (task, completedAt = BEFORE_ALL_DEADLINES, timeZone = BERLIN) =>
  getNextOccurrenceFields(task, { completedAt: Date.parse(completedAt), timeZone });

function listOccurrences(task, count) {
  if (count === 0) return [];
  const next = completeTask(task);
  const due = next.dueDay ?? `${new Date(next.deadline).toISOString().slice(0, 16)}Z`;
  return [due, ...listOccurrences(next, count - 1)];
}

describe('counted from the deadline', () => {
  test.each([
    ['daily', buildRepeat('day'), '2027-12-31', ['2028-01-01', '2028-01-02']],
    ['every 3 days', buildRepeat('day', { interval: 3 }), '2027-01-08', ['2027-01-11']],
    ['weekly', buildRepeat('week'), '2027-01-08', ['2027-01-15', '2027-01-22']],
    [
      'on weekdays',
      buildRepeat('week', { weekdays: WORKING_WEEKDAYS }),
      '2027-01-07',
      ['2027-01-08', '2027-01-11'],
    ],
    [
      'on every other weekend',
      buildRepeat('week', { interval: 2, weekdays: [0, 6] }),
      '2027-01-09',
      ['2027-01-10', '2027-01-23', '2027-01-24'],
    ],
    ['monthly from the 30th', buildRepeat('month'), '2027-01-30', ['2027-02-28', '2027-03-30']],
    [
      'monthly from the 31st',
      buildRepeat('month'),
      '2027-01-31',
      ['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31'],
    ],
    [
      'yearly from a leap day',
      buildRepeat('year'),
      '2028-02-29',
      ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29'],
    ],
  ])('repeats %s', (_name, repeat, dueDay, expected) => {
    expect(listOccurrences({ dueDay, repeat }, expected.length)).toEqual(expected);
  });

  test('skips the occurrences that were missed', () => {
    const task = { dueDay: '2027-01-04', repeat: buildRepeat('week', { interval: 2 }) };
    expect(completeTask(task, '2027-02-03T12:00Z').dueDay).toBe('2027-02-15');
  });

  test("keeps today's occurrence when an older one is completed late", () => {
    const task = { dueDay: '2027-01-04', repeat: buildRepeat('day') };
    expect(completeTask(task, '2027-01-08T12:00Z').dueDay).toBe('2027-01-08');
  });

  test("skips today's occurrence once its time has passed", () => {
    const task = { deadline: Date.parse('2027-01-04T08:00Z'), repeat: buildRepeat('day') };
    expect(completeTask(task, '2027-01-08T12:00Z').deadline).toBe(Date.parse('2027-01-09T08:00Z'));
  });

  test('counts from a deadline that the user moved', () => {
    const february = completeTask({ dueDay: '2027-01-30', repeat: buildRepeat('month') });
    expect(completeTask({ ...february, dueDay: '2027-02-15' }).dueDay).toBe('2027-03-15');
  });

  test('counts from completion when there is no deadline', () => {
    const task = { dueDay: null, deadline: null, repeat: buildRepeat('week') };
    expect(completeTask(task, '2027-01-08T12:00Z').dueDay).toBe('2027-01-15');
  });

  test('moves the start date with the deadline', () => {
    const task = { startDate: '2027-01-05', dueDay: '2027-01-08', repeat: buildRepeat('week') };
    expect(completeTask(task).startDate).toBe('2027-01-12');
  });
});

describe('with a time', () => {
  test('keeps 09:00 across a clock change', () => {
    const task = { deadline: Date.parse('2027-03-27T08:00Z'), repeat: buildRepeat('day') };
    expect(listOccurrences(task, 1)).toEqual(['2027-03-28T07:00Z']);
  });

  test('returns to 02:30 after the day on which that time does not exist', () => {
    const task = { deadline: Date.parse('2027-03-27T01:30Z'), repeat: buildRepeat('day') };
    expect(listOccurrences(task, 2)).toEqual(['2027-03-28T01:30Z', '2027-03-29T00:30Z']);
  });

  test("uses the series' zone when completed in another", () => {
    const repeat = buildRepeat('week', { weekdays: [1], timeZone: 'Australia/Sydney' });
    const task = { deadline: Date.parse('2027-01-10T22:00Z'), repeat };
    const next = completeTask(task, BEFORE_ALL_DEADLINES, 'America/Los_Angeles');
    expect(next.deadline).toBe(Date.parse('2027-01-17T22:00Z'));
  });
});

describe('counted from completion', () => {
  const repeat = buildRepeat('day', { interval: 3, from: 'completion' });

  test("starts at the completion day in the user's zone", () => {
    const task = { dueDay: '2027-01-01', repeat };
    expect(completeTask(task, '2027-01-08T23:30Z').dueDay).toBe('2027-01-12');
  });

  test("keeps the deadline's time", () => {
    const task = { deadline: Date.parse('2027-01-01T08:00Z'), repeat };
    expect(completeTask(task, '2027-01-08T15:00Z').deadline).toBe(Date.parse('2027-01-11T08:00Z'));
  });
});

describe('repeatSchema', () => {
  test.each([
    ['a short month', { dueDay: '2027-01-30', repeat: buildRepeat('month') }],
    ['a DST gap', { deadline: Date.parse('2027-03-27T01:30Z'), repeat: buildRepeat('day') }],
  ])('accepts the anchor of %s', (_name, task) => {
    expect(repeatSchema.parse(completeTask(task).repeat)).toHaveProperty('anchor');
  });

  test.each([
    { interval: 0 },
    { interval: 1.5 },
    { unit: 'hour' },
    { weekdays: [] },
    { weekdays: [7] },
    { timeZone: 'Mars/Olympus' },
  ])('rejects %j', (overrides) => {
    expect(repeatSchema.safeParse(buildRepeat('week', overrides)).success).toBe(false);
  });
});
