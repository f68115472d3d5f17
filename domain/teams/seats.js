import { getPlanLimits } from '../plans.js';
import { isInvitationOpen } from './invitations.js';

/** A member or an invited address takes one seat, however many projects it is in. */
export function countSeats({ team, invitations, addedEmails = [] }, now) {
  const memberEmails = new Set(Object.values(team.members).map(({ email }) => email));
  const invitedEmails = invitations
    .filter((invitation) => isInvitationOpen(invitation, now))
    .map(({ email }) => email)
    .concat(addedEmails)
    .filter((email) => !memberEmails.has(email));
  return team.memberIds.length + new Set(invitedEmails).size;
}

/** Addresses that already hold a seat always fit, even in a team that is over its limit. */
export function hasSeatsFor({ team, invitations, addedEmails }, now) {
  const seatLimit = getPlanLimits(team, now).memberCount;
  const usedSeatCount = countSeats({ team, invitations }, now);
  return countSeats({ team, invitations, addedEmails }, now) <= Math.max(seatLimit, usedSeatCount);
}
