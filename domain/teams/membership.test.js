import { applyDeparture } from './membership.js';

const PROJECT = {
  ownerId: 'owner',
  memberIds: ['owner', 'viewer', 'editor'],
  members: {
    owner: { role: 'owner', displayName: 'Cy' },
    viewer: { role: 'viewer', displayName: 'Ana' },
    editor: { role: 'editor', displayName: 'Bo' },
  },
};

test('the chosen successor replaces a departing owner', () => {
  expect(applyDeparture(PROJECT, { userId: 'owner', successorId: 'viewer' })).toMatchObject({
    ownerId: 'viewer',
    memberIds: ['viewer', 'editor'],
    members: { viewer: { role: 'owner' } },
  });
});

test('an editor succeeds before a viewer when the chosen successor is not a member', () => {
  expect(applyDeparture(PROJECT, { userId: 'owner', successorId: 'stranger' }).ownerId).toBe(
    'editor'
  );
});

test('the departure of another member keeps the owner', () => {
  expect(applyDeparture(PROJECT, { userId: 'editor', successorId: 'viewer' }).ownerId).toBe(
    'owner'
  );
});
