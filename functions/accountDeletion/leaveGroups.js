import { applyDeparture } from '../../domain/teams/membership.js';
import { db, readRow, readRows } from '../core/database.js';
import { writeProject } from '../projects/ownedProject.js';
import { beginProjectDeletion, projectDeletion } from '../projects/projectDeletion.js';
import { taskUnassignment } from '../projects/taskUnassignment.js';
import { queryByMember, writeTeam } from '../teams/teamRecords.js';

async function leaveProject(projectId, departure, context) {
  const { userId } = departure;
  const { deletionJob, unassignmentJob } = await db.runTransaction(async (transaction) => {
    const project = await readRow(`projects/${projectId}`, transaction);
    if (!project?.memberIds.includes(userId)) return {};
    if (project.memberIds.length === 1) {
      return { deletionJob: beginProjectDeletion(transaction, project, context.now) };
    }
    writeProject(transaction, applyDeparture(project, departure));
    const fields = { projectId, userIds: [userId], actorId: userId };
    return { unassignmentJob: taskUnassignment.enqueue(transaction, fields, context.now) };
  });
  if (deletionJob) await projectDeletion.run(deletionJob, context);
  if (unassignmentJob) await taskUnassignment.run(unassignmentJob);
}

function leaveTeam(teamId, departure) {
  return db.runTransaction(async (transaction) => {
    const team = await readRow(`teams/${teamId}`, transaction);
    if (!team?.memberIds.includes(departure.userId)) return;
    if (team.memberIds.length === 1) {
      transaction.delete(db.doc(`teams/${teamId}`));
      return;
    }
    const remaining = applyDeparture(team, departure);
    const { plan, proExpiresAt } = await readRow(`users/${remaining.ownerId}`, transaction);
    writeTeam(transaction, { ...remaining, plan, proExpiresAt });
  });
}

/** Takes the user out of every project and team. One with no other member is deleted. */
export async function leaveGroups({ userId, successorIds }, context) {
  for (const { id } of await readRows(queryByMember('projects', userId))) {
    await leaveProject(id, { userId, successorId: successorIds.projects[id] }, context);
  }
  for (const { id } of await readRows(queryByMember('teams', userId))) {
    await leaveTeam(id, { userId, successorId: successorIds.teams[id] });
  }
}
