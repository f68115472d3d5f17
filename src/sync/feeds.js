// A feed is one query that the device mirrors. An incremental feed is fetched by `updatedAt`
// from a stored cursor. The others are small, and are fetched whole on each connection.

export const PROJECT_ENTITIES = ['task', 'comment', 'attachment'];

export function listWholeFeeds(userId) {
  return [
    { entity: 'user', id: userId },
    { entity: 'team', where: [['memberIds', 'array-contains', userId]] },
    { entity: 'project', where: [['memberIds', 'array-contains', userId]] },
    { entity: 'integration', where: [['userId', '==', userId]] },
  ];
}

export function listUserFeeds(userId) {
  return ['notification', 'savedFilter'].map((entity) => ({
    key: entity,
    entity,
    scope: { field: 'userId', value: userId },
  }));
}

export function listProjectFeeds(projectId) {
  return PROJECT_ENTITIES.map((entity) => ({
    key: `${entity}/${projectId}`,
    entity,
    scope: { field: 'projectId', value: projectId },
    // The first page then holds the top of every quadrant.
    pageOrder: entity === 'task' ? 'position' : undefined,
  }));
}
