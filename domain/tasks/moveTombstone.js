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

/** Whether a comment or attachment was last written before its task left `tombstone`'s project. */
export function predatesTombstone(row, tombstone) {
  return tombstone !== undefined && row.updatedAt <= tombstone.updatedAt;
}

/**
 * Whether a comment or attachment has followed `task`, given the `tombstone` in the task's project.
 * If the task left and returned first, devices have dropped the row, so it needs another write.
 */
export function hasFollowedTask(row, task, tombstone) {
  return row.projectId === task.projectId && !predatesTombstone(row, tombstone);
}
