import { omitMembers } from '../../domain/teams/membership.js';
import { revokeClientLinks } from '../clientLinks/revokeClientLinks.js';
import { db } from '../core/database.js';
import { removeProjectWebhook } from '../integrations/cleanup.js';
import { deleteInvitations } from '../teams/invitationRecords.js';
import { markShared, requireOwnedProject, writeProject } from './ownedProject.js';
import { taskUnassignment } from './taskUnassignment.js';

/** Ends every route to the project that does not depend on membership. */
export async function revokeExternalAccess(projectId, now) {
  await Promise.all([
    deleteInvitations('projectId', projectId),
    revokeClientLinks('projectId', projectId, now),
    removeProjectWebhook(projectId),
  ]);
}

function makeShared(projectId, context) {
  return db.runTransaction(async (transaction) => {
    markShared(transaction, await requireOwnedProject(projectId, context, { transaction }));
  });
}

async function makePrivate(projectId, context) {
  const { userId, now } = context;
  await requireOwnedProject(projectId, context);
  // Revoked first, so that an interruption cannot leave a private project with a working link.
  await revokeExternalAccess(projectId, now);

  const job = await db.runTransaction(async (transaction) => {
    const project = await requireOwnedProject(projectId, context, { transaction });
    const userIds = project.memberIds.filter((memberId) => memberId !== userId);
    writeProject(transaction, { ...omitMembers(project, userIds), visibility: 'private' });
    return taskUnassignment.enqueue(transaction, { projectId, userIds, actorId: userId }, now);
  });
  // The second pass covers what a concurrent request created before the transaction committed.
  await revokeExternalAccess(projectId, now);
  await taskUnassignment.run(job);
}

export function setVisibility({ projectId, visibility }, context) {
  return visibility === 'shared' ? makeShared(projectId, context) : makePrivate(projectId, context);
}
