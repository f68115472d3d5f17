import { countSeats, hasSeatsFor } from './seats.js';

const NOW = 1000;

function buildTeam(memberCount) {
  const memberIds = Array.from({ length: memberCount }, (_, index) => `member${index}`);
  const members = Object.fromEntries(memberIds.map((id) => [id, { email: `${id}@example.com` }]));
  return { plan: 'free', memberIds, members };
}

const buildInvitation = (email, expiresAt = NOW + 1) => ({ email, expiresAt });

test('an address invited to two projects takes one seat', () => {
  const invitations = [buildInvitation('new@example.com'), buildInvitation('new@example.com')];
  expect(countSeats({ team: buildTeam(2), invitations }, NOW)).toBe(3);
});

test('an expired invitation takes no seat', () => {
  expect(
    countSeats({ team: buildTeam(2), invitations: [buildInvitation('new@example.com', NOW)] }, NOW)
  ).toBe(2);
});

test('an open invitation can take the last seat', () => {
  const invitations = [buildInvitation('new@example.com')];
  expect(
    hasSeatsFor({ team: buildTeam(4), invitations, addedEmails: ['other@example.com'] }, NOW)
  ).toBe(false);
});

test('a team over its limit can still invite its own members', () => {
  expect(
    hasSeatsFor({ team: buildTeam(7), invitations: [], addedEmails: ['member6@example.com'] }, NOW)
  ).toBe(true);
});
