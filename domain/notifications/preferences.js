const PREFERENCE_BY_TYPE = {
  assigned: 'notifyAssigned',
  comment: 'notifyComment',
  completed: 'notifyCompleted',
  due_soon: 'notifyDueSoon',
  overdue: 'notifyOverdue',
  invite: 'notifyInvite',
};

/** Applies the user's toggles and muted projects. A muted project does not suppress invitations. */
export function isNotificationEnabled(user, { type, projectId }) {
  const isMuted = type !== 'invite' && isProjectMuted(user, projectId);
  return user[PREFERENCE_BY_TYPE[type]] !== false && !isMuted;
}

export function isProjectMuted(user, projectId) {
  return user.mutedProjects?.[projectId] === true;
}
