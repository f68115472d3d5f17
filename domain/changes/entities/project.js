import { getRole } from '../../access.js';
import { Refusal } from '../../errors.js';
import { isPro } from '../../plans.js';
import { buildProject, getInboxId } from '../../projects.js';

function getTeamId(change, { read, actorId }) {
  return change.payload.teamId ?? read('user', actorId)?.teamId ?? actorId;
}

function authorizeCreation(project, { read, actorId, now }) {
  const team = read('team', project.teamId);
  const isOthersInbox = project.isInbox && project.id !== getInboxId(actorId);
  if (!team?.members[actorId] || isOthersInbox) throw new Refusal('permission-denied', 'no_access');
  if (project.overLimitIds.includes(actorId) && !isPro(team, now)) {
    throw new Refusal('failed-precondition', 'over_member_limit');
  }
}

export const projectEntity = {
  listReads(change, project, context) {
    if (project) return [];
    return [
      { entity: 'user', id: context.actorId },
      { entity: 'team', id: getTeamId(change, context) },
    ];
  },

  canRead(project, { actorId }) {
    return getRole(project, actorId) !== null;
  },

  authorize({ before, after }, context) {
    if (!before) authorizeCreation(after, context);
    if (after.ownerId !== context.actorId) throw new Refusal('permission-denied', 'read_only');
    // Mail and quick add fall back to the Inbox, so it must stay writable.
    if (after.isInbox && after.archived) throw new Refusal('invalid-argument', 'invalid_input');
  },

  create(change, context) {
    const { read, actorId, now } = context;
    const teamId = getTeamId(change, context);
    const owner = read('user', actorId) ?? { id: actorId, displayName: '', timezone: 'UTC' };
    return buildProject(
      { ...change.payload, id: change.entityId, teamId },
      { owner, team: read('team', teamId), now: Math.min(change.createdAt, now) }
    );
  },

  update(project, { payload }) {
    const names = Object.entries({ ...project.quadrantNames, ...payload.quadrantNames });
    const quadrantNames = Object.fromEntries(names.filter(([, name]) => name));
    return { ...project, ...payload, quadrantNames };
  },

  isWritableBy(userId, project) {
    return project?.ownerId === userId;
  },
};
