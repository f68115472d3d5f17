import { createDueSoonFilter, createTodayClassifier } from './dueSoon.js';

const NOW = Date.parse('2027-03-10T12:00Z');
const CONTEXT = {
  userId: 'ana',
  today: '2027-03-10',
  timeZone: 'UTC',
  projectIds: new Set(['launch']),
};

function createTask(dueDay, fields) {
  const deadline = dueDay && Date.parse(`${dueDay}T23:59:59.999Z`);
  return {
    projectId: 'launch',
    ownerId: 'ana',
    createdBy: 'ana',
    status: 'open',
    dueDay,
    deadline,
    ...fields,
  };
}

test.each([
  ['an overdue task', createTask('2026-01-01'), true],
  ['a task due in 7 days', createTask('2027-03-17'), true],
  ['an unassigned task that the user created', createTask('2027-03-10', { ownerId: null }), true],
  ['a task due in 8 days', createTask('2027-03-18'), false],
  ['a task with no deadline', createTask(null), false],
  ['a task assigned to someone else', createTask('2027-03-10', { ownerId: 'ben' }), false],
  ['a completed task', createTask('2027-03-10', { status: 'done' }), false],
  ['a deleted task', createTask('2027-03-10', { deletedAt: NOW }), false],
  ['a task in an archived project', createTask('2027-03-10', { projectId: 'archived' }), false],
])('the due soon filter classifies %s', (_description, task, expected) => {
  expect(createDueSoonFilter(CONTEXT)(task)).toBe(expected);
});

test.each([
  ['due yesterday', 'overdue', createTask('2027-03-09')],
  ['due today', 'due', createTask('2027-03-10')],
  ['due tomorrow', null, createTask('2027-03-11')],
  ['completed today', 'done', createTask(null, { status: 'done', completedAt: NOW })],
  ['completed earlier', null, createTask('2027-03-10', { status: 'done', completedAt: 1 })],
])('a task %s counts as %s', (_description, expected, task) => {
  expect(createTodayClassifier(CONTEXT, NOW)(task)).toBe(expected);
});
