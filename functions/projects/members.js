import { Refusal } from '../../domain/errors.js';
import { assignOwner, omitMembers, upsertMember } from '../../domain/teams/membership.js';
import { requireProject } from '../core/access.js';
import { db } from '../core/database.js';
import { requireOwnedProject, writeProject } from './ownedProject.js';
import { revokeIssuedAccess } from './revokeIssuedAccess.js';
import { taskUnassignment } from './taskUnassignment.js';

/** `group` is a project or a team. */
export function assertNonOwnerMember(group, userId) {
  if (!group.memberIds.includes(userId)) throw new Refusal('not-found', 'member_not_found');
  if (group.ownerId === userId) throw new Refusal('failed-precondition', 'owner_required');
}

function updateMembership({ projectId, memberId }, context, transformProject) {
  return db.runTransaction(async (transaction) => {
    const project = await requireOwnedProject(projectId, context, { transaction });
    assertNonOwnerMember(project, memberId);
    writeProject(transaction, transformProject(project));
  });
}

export function changeRole(input, context) {
  return updateMembership(input, context, (project) =>
    upsertMember(project, input.memberId, { role: input.role })
  );
}

export function transferOwnership(input, context) {
  return updateMembership(input, context, (project) =>
    assignOwner(upsertMember(project, project.ownerId, { role: 'editor' }), input.memberId)
  );
}

/** The owner can remove any other member; everyone else can remove only themselves. */
export async function removeMember({ projectId, memberId }, context) {
  const role = memberId === context.userId ? 'viewer' : 'owner';
  async function requireRemovableMember(transaction) {
    const project = await requireProject(projectId, context, { role, transaction });
    assertNonOwnerMember(project, memberId);
    return project;
  }

  await requireRemovableMember();
  // Revoked first, so that an interruption cannot leave a former member with a working link.
  await revokeIssuedAccess({ projectId, userId: memberId }, context.now);

  const job = await db.runTransaction(async (transaction) => {
    const project = await requireRemovableMember(transaction);
    writeProject(transaction, omitMembers(project, [memberId]));
    const fields = { projectId, userIds: [memberId], actorId: context.userId };
    return taskUnassignment.enqueue(transaction, fields, context.now);
  });
  await taskUnassignment.run(job);
}
