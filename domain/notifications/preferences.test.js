import { isNotificationEnabled } from './preferences.js';

test.each([
  ['assigned', 'notifyAssigned'],
  ['comment', 'notifyComment'],
  ['completed', 'notifyCompleted'],
  ['due_soon', 'notifyDueSoon'],
  ['overdue', 'notifyOverdue'],
  ['invite', 'notifyInvite'],
])('%s follows %s', (type, field) => {
  expect(isNotificationEnabled({ [field]: true }, { type })).toBe(true);
  expect(isNotificationEnabled({ [field]: false }, { type })).toBe(false);
});

test.each([
  ['comment', 'launch', false],
  ['comment', 'hiring', true],
  ['invite', 'launch', true],
])('with launch muted, %s in %s is enabled: %s', (type, projectId, expected) => {
  expect(isNotificationEnabled({ mutedProjects: { launch: true } }, { type, projectId })).toBe(
    expected
  );
});
