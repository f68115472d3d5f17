const COLLECTIONS = {
  user: { name: 'users' },
  team: { name: 'teams' },
  project: { name: 'projects' },
  task: { name: 'tasks' },
  comment: { name: 'comments', isUnderTask: true },
  replacedNotes: { name: 'replacedNotes', isUnderTask: true },
  attachment: { name: 'attachments' },
  notification: { name: 'notifications' },
  savedFilter: { name: 'savedFilters' },
  integration: { name: 'integrations' },
  // An empty document for each purged task and deleted project.
  retiredId: { name: 'retiredIds' },
};

export function getCollection(entity) {
  return COLLECTIONS[entity];
}

export function getDocumentPath(entity, { id, taskId }) {
  const { name, isUnderTask } = COLLECTIONS[entity];
  return isUnderTask ? `tasks/${taskId}/${name}/${id}` : `${name}/${id}`;
}

export function getChangePath({ entity, entityId, taskId }) {
  return getDocumentPath(entity, { id: entityId, taskId });
}
