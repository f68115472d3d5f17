import { toTime } from '../days.js';
import { applyChange } from './applyChange.js';
import { buildTask } from './buildTask.js';
import { getDueDay, isOverdue } from './deadlines.js';
import { invertChange } from './invertChange.js';

const NOW = Date.parse('2027-03-01T12:00Z');
const PROJECT = {
  id: 'launch',
  visibility: 'shared',
  members: { ana: { timezone: 'Europe/Berlin' }, ben: { timezone: 'America/Los_Angeles' } },
};
const CONTEXT = { project: PROJECT, actorId: 'ana', now: NOW };

const createTask = (fields) => buildTask({ title: 'Brief', ...fields }, CONTEXT);
const applyPayload = (task, payload, createdAt = NOW) =>
  applyChange(task, { payload, createdAt }, CONTEXT);

describe('a new task', () => {
  test('is open, unassigned and in quadrant 2', () => {
    expect(createTask()).toMatchObject({ status: 'open', ownerId: null, quadrant: 2 });
  });

  test('in a private project is assigned to its creator', () => {
    const project = { ...PROJECT, visibility: 'private' };
    expect(buildTask({ title: 'Brief' }, { ...CONTEXT, project }).ownerId).toBe('ana');
  });
});

describe('completion', () => {
  test('holds the time of the action', () => {
    const task = applyPayload(createTask(), { status: 'done' }, NOW - 5000);
    expect(task).toMatchObject({ completedAt: NOW - 5000, completedBy: 'ana' });
  });

  test('is never later than the server time', () => {
    expect(applyPayload(createTask(), { status: 'done' }, NOW + 5000).completedAt).toBe(NOW);
  });

  test('is cleared by reopening', () => {
    const task = applyPayload(createTask({ status: 'done' }), { status: 'open' });
    expect(task).toMatchObject({ completedAt: null, completedBy: null });
  });
});

describe('a deadline', () => {
  test('on a day shows as that day in every zone', () => {
    expect(getDueDay(createTask({ dueDay: '2027-03-10' }), 'America/New_York')).toBe('2027-03-10');
  });

  test('on a day ends in the zone of the assignee', () => {
    const task = applyPayload(createTask({ dueDay: '2027-03-10' }), { ownerId: 'ben' });
    const midnight = Date.parse('2027-03-11T08:00Z');

    expect(isOverdue(task, midnight - 1)).toBe(false);
    expect(isOverdue(task, midnight)).toBe(true);
  });

  test('on a day ends in the zone of the editor while unassigned', () => {
    expect(createTask({ dueDay: '2027-03-10' }).deadline).toBe(Date.parse('2027-03-10T23:00Z') - 1);
  });

  test('at an instant shows in the zone of the reader', () => {
    const task = createTask({ deadline: Date.parse('2027-05-04T18:00Z') });

    expect(getDueDay(task, 'Asia/Singapore')).toBe('2027-05-05');
    expect(toTime(task.deadline, 'Asia/Singapore')).toBe('02:00');
  });

  test('at an instant replaces a day', () => {
    const task = applyPayload(createTask({ dueDay: '2027-03-10' }), { deadline: NOW });
    expect(task).toMatchObject({ dueDay: null, deadline: NOW });
  });
});

describe('merging', () => {
  const checklist = { first: { text: 'Draft' }, second: { text: 'Review' } };

  test('adds and removes each tag on its own', () => {
    const task = createTask({ tags: { legal: true, press: true } });
    expect(applyPayload(task, { tags: { legal: false, web: true } }).tags).toEqual([
      'press',
      'web',
    ]);
  });

  test('changes one field of one checklist item', () => {
    const task = applyPayload(createTask({ checklist }), { checklist: { first: { done: true } } });

    expect(task.checklist).toMatchObject({
      first: { text: 'Draft', done: true },
      second: { text: 'Review', done: false },
    });
  });

  test('does not bring back a removed checklist item by ticking it', () => {
    expect(applyPayload(createTask(), { checklist: { first: { done: true } } }).checklist).toEqual(
      {}
    );
  });
});

test.each([
  { status: 'done' },
  { deleted: true },
  { deadline: NOW },
  { dueDay: null },
  { tags: { web: true } },
  { checklist: { first: null, second: { text: 'Review' } } },
])('the inverse of %j restores the task', (payload) => {
  const task = createTask({
    status: 'in_progress',
    dueDay: '2027-03-10',
    checklist: { first: { text: 'Draft' } },
  });

  expect(applyPayload(applyPayload(task, payload), invertChange(task, payload))).toEqual(task);
});
