import { getProjectPlanFields } from '../../domain/plans.js';
import { applyDeparture, omitMembers } from '../../domain/teams/membership.js';
import { db, readRow, readRows } from '../core/database.js';
import { createResumableJob } from '../core/resumableJob.js';
import { assertNonOwnerMember } from '../projects/members.js';
import { writeProject } from '../projects/ownedProject.js';
import { reconcileAttachments } from '../projects/projectAttachments.js';
import { revokeIssuedAccess } from '../projects/revokeIssuedAccess.js';
import { unassignOpenTasks } from '../projects/taskUnassignment.js';
import { revokeExternalAccess } from '../projects/visibility.js';
import { queryByMember, requireTeam, writeTeam } from './teamRecords.js';

async function completeDeparture({ memberId, actorId, projectIds, ownedProjectIds }, { now }) {
  for (const projectId of ownedProjectIds) {
    // The former owner knows these links and could have invited another address of their own.
    await revokeExternalAccess(projectId, now);
    await reconcileAttachments(projectId, now);
  }
  for (const projectId of projectIds) {
    await revokeIssuedAccess({ projectId, userId: memberId }, now);
    await unassignOpenTasks({ projectId, userIds: [memberId], actorId });
  }
}

export const teamDeparture = createResumableJob('teamDepartures', completeDeparture);

/** A project that only the member is in moves to their own team; any other stays without them. */
function getProjectAfterDeparture(project, { memberId, team, ownTeam }) {
  if (project.memberIds.length === 1) {
    return { ...project, teamId: ownTeam.id, ...getProjectPlanFields(ownTeam) };
  }
  return applyDeparture(project, { userId: memberId, successorId: team.ownerId });
}

/** The owner can remove any other member; everyone else can remove only themselves. */
export async function removeTeamMember({ teamId, memberId }, context) {
  const { userId: actorId, now } = context;
  const role = memberId === actorId ? 'member' : 'owner';

  const job = await db.runTransaction(async (transaction) => {
    const team = await requireTeam(teamId, context, { role, transaction });
    assertNonOwnerMember(team, memberId);
    const member = await readRow(`users/${memberId}`, transaction);
    const ownTeam = await readRow(`teams/${member.teamId}`, transaction);
    const memberProjects = await readRows(queryByMember('projects', memberId), transaction);
    const projects = memberProjects.filter((project) => project.teamId === teamId);

    writeTeam(transaction, omitMembers(team, [memberId]));
    for (const project of projects) {
      writeProject(transaction, getProjectAfterDeparture(project, { memberId, team, ownTeam }));
    }
    const projectIds = projects.map(({ id }) => id);
    const ownedProjectIds = projects
      .filter(({ ownerId }) => ownerId === memberId)
      .map(({ id }) => id);
    return teamDeparture.enqueue(
      transaction,
      { memberId, actorId, projectIds, ownedProjectIds },
      now
    );
  });
  await teamDeparture.run(job, context);
}
