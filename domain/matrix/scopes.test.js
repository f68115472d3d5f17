import { isInScope, TASK_SCOPES } from './scopes.js';

test.each([
  ['my own task', { createdBy: 'me', ownerId: 'me' }, ['assigned', 'everyone']],
  ['a task assigned to me', { createdBy: 'kim', ownerId: 'me' }, ['assigned', 'everyone']],
  ['my task assigned to another', { createdBy: 'me', ownerId: 'kim' }, ['delegated', 'everyone']],
  ['a task that I passed on', { assignedBy: 'me', ownerId: 'lee' }, ['delegated', 'everyone']],
  ['my unassigned task', { createdBy: 'me', ownerId: null }, ['everyone']],
  ['a task between two others', { createdBy: 'kim', ownerId: 'lee' }, ['everyone']],
])('the scopes of %s', (_name, task, expected) => {
  expect(TASK_SCOPES.filter((scope) => isInScope(task, scope, 'me'))).toEqual(expected);
});
