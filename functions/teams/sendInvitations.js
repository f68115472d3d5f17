import { assertCanEditProject } from '../../domain/access.js';
import { DAY_MS, HOUR_MS } from '../../domain/days.js';
import { INVITATION_LIFETIME_DAYS } from '../../domain/teams/invitations.js';
import { hasSeatsFor } from '../../domain/teams/seats.js';
import { db, readRow, readRows, stampFields } from '../core/database.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { createSecret, hashSecret } from '../core/secrets.js';
import { markShared, requireOwnedProject } from '../projects/ownedProject.js';
import { deliverInvitation } from './deliverInvitation.js';
import { deleteInvitation, getInvitationId, queryInvitations } from './invitationRecords.js';
import { createMemberLimitRefusal, writeTeam } from './teamRecords.js';

const SEND_RATE_LIMIT = { limit: 60, windowMs: HOUR_MS };

function buildDelivery({ project, email, role }, { userId, now }) {
  const token = createSecret();
  const invitation = {
    id: getInvitationId(project.id, email),
    projectId: project.id,
    projectName: project.name,
    teamId: project.teamId,
    email,
    role,
    invitedBy: userId,
    inviterName: project.members[userId].displayName,
    tokenHash: hashSecret(token),
    createdAt: now,
    expiresAt: now + INVITATION_LIFETIME_DAYS * DAY_MS,
  };
  return { invitation, token };
}

/** Stores all of the invitations or none. Addresses of the project's members are skipped. */
function storeInvitations({ projectId, emails, role }, context) {
  const { userId, now } = context;
  return db.runTransaction(async (transaction) => {
    const project = await requireOwnedProject(projectId, context, { transaction });
    assertCanEditProject(project, userId, now);
    const team = await readRow(`teams/${project.teamId}`, transaction);
    // Every transaction that takes a seat reads and writes the team, so this query needs no lock.
    const invitations = await readRows(queryInvitations('teamId', team.id));

    const memberEmails = project.memberIds.map((memberId) => team.members[memberId].email);
    const addedEmails = [...new Set(emails)].filter((email) => !memberEmails.includes(email));
    if (addedEmails.length === 0) return [];
    if (!hasSeatsFor({ team, invitations, addedEmails }, now)) {
      throw createMemberLimitRefusal(team, 'member_limit', now);
    }

    const deliveries = addedEmails.map((email) => buildDelivery({ project, email, role }, context));
    for (const { invitation } of deliveries) {
      transaction.set(db.doc(`invitations/${invitation.id}`), stampFields(invitation));
    }
    // Writing the team serializes the transactions that compete for its seats.
    writeTeam(transaction, team);
    markShared(transaction, project);
    return deliveries;
  });
}

/** Inviting an address again replaces its invitation and its link, which is how one is resent. */
export async function sendInvitations(input, context) {
  await enforceRateLimit(`invitations:${context.userId}`, { ...SEND_RATE_LIMIT, now: context.now });
  const result = { sentEmails: [], failedEmails: [] };
  // Sequential, because mail servers limit concurrent connections.
  for (const delivery of await storeInvitations(input, context)) {
    const isSent = await deliverInvitation(delivery, context);
    result[isSent ? 'sentEmails' : 'failedEmails'].push(delivery.invitation.email);
  }
  return result;
}

export async function revokeInvitation({ projectId, email }, context) {
  await requireOwnedProject(projectId, context);
  await deleteInvitation(getInvitationId(projectId, email));
}
