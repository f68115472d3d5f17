import { getMoveTombstoneId } from '../../domain/tasks/moveTombstone.js';
import { readRow } from './database.js';

/** The tombstone in the current project of `task`, which exists if the task has left and returned. */
export function readMoveTombstone(task, transaction) {
  return readRow(`tasks/${getMoveTombstoneId(task.id, task.projectId)}`, transaction);
}
