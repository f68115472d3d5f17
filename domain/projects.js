import { getProjectPlanFields } from './plans.js';

const INBOX_ID_PREFIX = 'inbox-';
const FREE_PLAN_FIELDS = { plan: 'free', proExpiresAt: null, overLimitIds: [] };

export function getInboxId(userId) {
  return INBOX_ID_PREFIX + userId;
}

export function isInboxId(projectId) {
  return projectId.startsWith(INBOX_ID_PREFIX);
}

export function buildProjectMember(user, role) {
  return { role, displayName: user.displayName, timezone: user.timezone };
}

/** `owner` is a user row. `team` is undefined on a device that has not fetched it yet. */
export function buildProject(fields, { owner, team, now }) {
  return {
    id: fields.id,
    teamId: team?.id ?? fields.teamId ?? owner.teamId,
    name: fields.name,
    visibility: isInboxId(fields.id) ? 'private' : (fields.visibility ?? 'private'),
    quadrantNames: fields.quadrantNames ?? {},
    archived: false,
    isInbox: isInboxId(fields.id),
    ownerId: owner.id,
    memberIds: [owner.id],
    members: { [owner.id]: buildProjectMember(owner, 'owner') },
    ...(team ? getProjectPlanFields(team) : FREE_PLAN_FIELDS),
    createdBy: owner.id,
    createdAt: now,
    version: 1,
  };
}
