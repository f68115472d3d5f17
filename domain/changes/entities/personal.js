// Entities that only their own user reads and writes, so `canRead` is their whole access check.

function isOwnRow(row, { actorId }) {
  return row.userId === actorId;
}

export const userEntity = {
  canRead: (user, { actorId }) => user.id === actorId,

  update(user, { payload }) {
    const entries = Object.entries({ ...user.mutedProjects, ...payload.mutedProjects });
    const mutedProjects = Object.fromEntries(entries.filter(([, isMuted]) => isMuted));
    return { ...user, ...payload, mutedProjects };
  },

  isWritableBy: (_userId, _user, { payload }) => !payload.mutedProjects,
};

export const savedFilterEntity = {
  canRead: isOwnRow,

  create({ payload, createdAt }, { actorId, now }) {
    return { ...payload, userId: actorId, createdAt: Math.min(createdAt, now), deletedAt: null };
  },

  update(savedFilter, { payload }, { now }) {
    const { deleted, ...fields } = payload;
    if (deleted === undefined) return { ...savedFilter, ...fields };
    return { ...savedFilter, ...fields, deletedAt: deleted ? now : null };
  },

  isWritableBy: () => true,
};

export const notificationEntity = {
  canRead: isOwnRow,

  update(notification, { payload }, { now }) {
    return { ...notification, readAt: payload.readAt && Math.min(payload.readAt, now) };
  },

  isWritableBy: () => true,
};
