import { PLAN_LIMITS } from './limits.js';

/** `holder` is a user, a team or a project: each carries `plan` and `proExpiresAt`. */
export function isPro(holder, now) {
  return holder?.plan === 'pro' && holder.proExpiresAt > now;
}

export function getPlanLimits(holder, now) {
  return isPro(holder, now) ? PLAN_LIMITS.pro : PLAN_LIMITS.free;
}

/** The members who cannot write without Pro: all but the owner and the longest-standing. */
function listOverLimitIds(team) {
  return Object.entries(team.members)
    .filter(([userId]) => userId !== team.ownerId)
    .sort(([idA, a], [idB, b]) => a.joinedAt - b.joinedAt || (idA < idB ? -1 : 1))
    .slice(PLAN_LIMITS.free.memberCount - 1)
    .map(([userId]) => userId);
}

export function listReadOnlyMemberIds(team, now) {
  return isPro(team, now) ? [] : listOverLimitIds(team);
}

/** The fields that a project copies from its team, so that rules need one read. */
export function getProjectPlanFields(team) {
  return { plan: team.plan, proExpiresAt: team.proExpiresAt, overLimitIds: listOverLimitIds(team) };
}
