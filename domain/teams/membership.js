import { compareByDisplayName } from '../compareByName.js';

// A `group` is a project or a team: both have `ownerId`, `memberIds` and a `members` map.

const ROLE_ORDER = ['owner', 'editor', 'member', 'viewer'];

function setMembers(group, members) {
  return { ...group, members, memberIds: Object.keys(members) };
}

/** Adds the member, or merges `fields` into an existing one. */
export function upsertMember(group, userId, fields) {
  return setMembers(group, { ...group.members, [userId]: { ...group.members[userId], ...fields } });
}

export function omitMembers(group, userIds) {
  const entries = Object.entries(group.members).filter(([userId]) => !userIds.includes(userId));
  return setMembers(group, Object.fromEntries(entries));
}

/** The caller demotes or removes the previous owner. */
export function assignOwner(group, ownerId) {
  return { ...upsertMember(group, ownerId, { role: 'owner' }), ownerId };
}

/** Members with their `id`, by descending role and then by name. */
export function listMembersByRole(group) {
  return Object.entries(group.members)
    .map(([id, member]) => ({ ...member, id }))
    .sort(
      (a, b) =>
        ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role) || compareByDisplayName(a, b)
    );
}

export function isSuccessorRequired(group, userId) {
  return group.ownerId === userId && group.memberIds.length > 1;
}

/**
 * Removes `userId` from a group that has other members. An owner is replaced by `successorId`
 * if that is a member, and otherwise by the member with the highest role.
 */
export function applyDeparture(group, { userId, successorId }) {
  const remaining = omitMembers(group, [userId]);
  if (group.ownerId !== userId) return remaining;
  const isMember = remaining.memberIds.includes(successorId);
  return assignOwner(remaining, isMember ? successorId : listMembersByRole(remaining)[0].id);
}
