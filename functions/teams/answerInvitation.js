import { Refusal } from '../../domain/errors.js';
import { getPlanLimits } from '../../domain/plans.js';
import { buildProjectMember } from '../../domain/projects.js';
import { isInvitationOpen } from '../../domain/teams/invitations.js';
import { upsertMember } from '../../domain/teams/membership.js';
import { getVerifiedEmail } from '../auth/authUsers.js';
import { db, readRow, readRows } from '../core/database.js';
import { hashSecret } from '../core/secrets.js';
import { retractNotifications } from '../notifications/retractNotifications.js';
import { writeProject } from '../projects/ownedProject.js';
import { deleteInvitation, getInvitationId, queryInvitations } from './invitationRecords.js';
import { createMemberLimitRefusal, writeTeam } from './teamRecords.js';

const createClosedRefusal = () => new Refusal('not-found', 'invitation_closed');

function toInvitationSummary({ projectId, projectName, inviterName, email, role }) {
  return { projectId, projectName, inviterName, email, role };
}

async function findInvitation({ token, projectId }, userId) {
  if (token !== undefined) {
    const [invitation] = await readRows(queryInvitations('tokenHash', hashSecret(token)));
    return invitation;
  }
  const email = await getVerifiedEmail(userId);
  return email && readRow(`invitations/${getInvitationId(projectId, email)}`);
}

/** `proof` is `{ token }` from the mail, or `{ projectId }` from a user with a verified address. */
async function requireInvitation(proof, { userId, now }) {
  const invitation = await findInvitation(proof, userId);
  if (!invitation || !isInvitationOpen(invitation, now)) throw createClosedRefusal();
  return invitation;
}

export async function describeInvitation(proof, context) {
  return toInvitationSummary(await requireInvitation(proof, context));
}

export async function listReceivedInvitations(_input, { userId, now }) {
  const email = await getVerifiedEmail(userId);
  const invitations = email ? await readRows(queryInvitations('email', email)) : [];
  return invitations
    .filter((invitation) => isInvitationOpen(invitation, now))
    .sort((a, b) => b.createdAt - a.createdAt)
    .map(toInvitationSummary);
}

export async function declineInvitation(proof, context) {
  const { id } = await requireInvitation(proof, context);
  await deleteInvitation(id);
}

function joinTeam(transaction, team, { user, now }) {
  // The limit can have dropped since the invitation was sent, or its link been forwarded.
  if (team.memberIds.length >= getPlanLimits(team, now).memberCount) {
    throw createMemberLimitRefusal(team, 'team_full', now);
  }
  const member = {
    role: 'member',
    email: user.email,
    displayName: user.displayName,
    joinedAt: now,
  };
  writeTeam(transaction, upsertMember(team, user.id, member));
}

export async function acceptInvitation(proof, context) {
  const { user } = context;
  const { id, projectId } = await requireInvitation(proof, context);

  await db.runTransaction(async (transaction) => {
    const project = await readRow(`projects/${projectId}`, transaction);
    if (!project?.ownerId || project.visibility !== 'shared') throw createClosedRefusal();
    const team = await readRow(`teams/${project.teamId}`, transaction);
    const invitation = await readRow(`invitations/${id}`, transaction);
    if (!invitation) throw createClosedRefusal();

    if (!team.memberIds.includes(user.id)) joinTeam(transaction, team, context);
    if (!project.memberIds.includes(user.id)) {
      const member = buildProjectMember(user, invitation.role);
      writeProject(transaction, upsertMember(project, user.id, member));
    }
    transaction.delete(db.doc(`invitations/${id}`));
  });
  await retractNotifications({ invitationId: id });
  return { projectId };
}
