import { Refusal } from './errors.js';
import { isPro } from './plans.js';

export function getRole(project, userId) {
  return project?.members[userId]?.role ?? null;
}

function isOverMemberLimit(project, userId, now) {
  return project.overLimitIds.includes(userId) && !isPro(project, now);
}

/** Why `userId` cannot change the project's tasks, or null if they can. */
export function getReadOnlyReason(project, userId, now) {
  const role = getRole(project, userId);
  if (!role) return 'no_access';
  if (role === 'viewer') return 'read_only';
  if (project.archived) return 'project_archived';
  if (isOverMemberLimit(project, userId, now)) return 'over_member_limit';
  return null;
}

export function canEditProject(project, userId, now) {
  return getReadOnlyReason(project, userId, now) === null;
}

export function assertCanEditProject(project, userId, now) {
  const reason = getReadOnlyReason(project, userId, now);
  if (!reason) return;
  const isRoleTooLow = reason === 'no_access' || reason === 'read_only';
  throw new Refusal(isRoleTooLow ? 'permission-denied' : 'failed-precondition', reason);
}

export function canBeAssigned(project, userId, now) {
  return getRole(project, userId) !== null && !isOverMemberLimit(project, userId, now);
}
