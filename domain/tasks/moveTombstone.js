export function getMoveTombstoneId(taskId, projectId) {
  return `${taskId}@${projectId}`;
}

/**
 * The document left in a task's old project, so that its listeners learn of the move.
 * `task` is the row before the move, which must then increase the task's `version`.
 */
export function buildMoveTombstone(task, now) {
  return {
    id: getMoveTombstoneId(task.id, task.projectId),
    projectId: task.projectId,
    movedTaskId: task.id,
    version: task.version,
    deletedAt: now,
  };
}
