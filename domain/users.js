export function buildUser(
  { id, email, displayName, timezone, weekStart, region = null, uses24HourClock = null },
  now
) {
  return {
    id,
    email,
    displayName,
    timezone,
    weekStart,
    region,
    uses24HourClock,
    reminderLeadHours: 24,
    notifyAssigned: true,
    notifyComment: true,
    notifyDueSoon: true,
    notifyOverdue: true,
    notifyInvite: true,
    notifyCompleted: true,
    mutedProjects: {},
    defaultProjectId: null,
    // Derived from the user's id, so that a device can create projects before the first sync.
    teamId: id,
    plan: 'free',
    proExpiresAt: null,
    sessionsValidFrom: 0,
    createdAt: now,
    version: 1,
  };
}

/** The team that each user gets at sign-up. */
export function buildOwnTeam(user, now) {
  return {
    id: user.teamId,
    name: `${user.displayName.split(' ')[0].slice(0, 60)}’s team`,
    ownerId: user.id,
    plan: user.plan,
    proExpiresAt: user.proExpiresAt,
    storageUsedBytes: 0,
    memberIds: [user.id],
    members: {
      [user.id]: { role: 'owner', email: user.email, displayName: user.displayName, joinedAt: now },
    },
  };
}

export function getDefaultDisplayName(email) {
  return email.split('@')[0];
}
