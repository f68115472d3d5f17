import { getSpan, getSpanFields, shiftSpan } from './spans.js';

const ZONE = 'Europe/Berlin';
const MILESTONE = { startDate: null, dueDay: '2027-03-10', deadline: 1 };
const BAR = { ...MILESTONE, startDate: '2027-03-08' };
const OPEN_ENDED = { startDate: '2027-03-08', dueDay: null, deadline: null };

const planShift = (task, part, dayCount) =>
  getSpanFields(task, shiftSpan(getSpan(task, ZONE), part, dayCount), ZONE);

test.each([
  ['a start and a deadline', BAR, 'bar'],
  ['only a deadline', MILESTONE, 'milestone'],
  ['a start after its deadline', { ...BAR, startDate: '2027-04-01' }, 'milestone'],
  ['only a start', OPEN_ENDED, 'openEnded'],
])('the kind of a task with %s', (_name, task, expected) => {
  expect(getSpan(task, ZONE).kind).toBe(expected);
});

test('a timed deadline falls on the reader’s day', () => {
  const task = { startDate: null, dueDay: null, deadline: Date.parse('2027-05-04T18:00Z') };
  expect(getSpan(task, 'Asia/Singapore').lastDay).toBe('2027-05-05');
});

test.each([
  ['moving a bar', BAR, 'whole', 2, { startDate: '2027-03-10', dueDay: '2027-03-12' }],
  ['extending a bar', BAR, 'end', 1, { dueDay: '2027-03-11' }],
  ['dragging the start past the end', BAR, 'start', 9, { startDate: '2027-03-10' }],
  ['dragging the end past the start', BAR, 'end', -9, { dueDay: '2027-03-08' }],
  ['moving a milestone', MILESTONE, 'whole', -1, { dueDay: '2027-03-09' }],
  ['moving an open-ended bar', OPEN_ENDED, 'whole', 1, { startDate: '2027-03-09' }],
  ['extending an open-ended bar', OPEN_ENDED, 'end', 3, { dueDay: '2027-03-11' }],
  ['a shift of no days', BAR, 'whole', 0, {}],
])('the fields changed by %s', (_name, task, part, dayCount, expected) => {
  expect(planShift(task, part, dayCount)).toEqual(expected);
});

test('a deadline keeps its time of day across a clock change', () => {
  const task = { startDate: null, dueDay: null, deadline: Date.parse('2027-03-27T08:00Z') };
  expect(planShift(task, 'whole', 1)).toEqual({ deadline: Date.parse('2027-03-28T07:00Z') });
});
