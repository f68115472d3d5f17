const SCOPE_PREDICATES = {
  assigned: (task, userId) => task.ownerId === userId,
  delegated: (task, userId) =>
    [task.assignedBy, task.createdBy].includes(userId) &&
    task.ownerId !== null &&
    task.ownerId !== userId,
  everyone: () => true,
};

export const TASK_SCOPES = Object.keys(SCOPE_PREDICATES);

export function isInScope(task, scope, userId) {
  return SCOPE_PREDICATES[scope](task, userId);
}
