import { Refusal } from '../../domain/errors.js';
import { isActiveLink, MAX_BLOCKERS, wouldCreateCycle } from '../../domain/gantt/dependencies.js';
import { db, readRow, toRow } from '../core/database.js';
import { requireEditableTask, writeTaskFields } from '../core/taskWrites.js';

/** The tasks among `ids` that are still in the project, including those in its Trash. */
async function readProjectTasks(ids, projectId, transaction) {
  if (ids.length === 0) return [];
  const snapshots = await transaction.getAll(...ids.map((id) => db.doc(`tasks/${id}`)));
  return snapshots.map(toRow).filter((task) => task?.projectId === projectId);
}

/**
 * The search for a cycle runs in the transaction, so two concurrent links cannot form one. It
 * follows tasks in the Trash too, so restoring one cannot either.
 */
export function addBlocker({ taskId, blockerId }, caller) {
  return db.runTransaction(async (transaction) => {
    const { task } = await requireEditableTask(taskId, caller, { pro: true, transaction });
    if (task.blockedBy.includes(blockerId)) return;
    if (!isActiveLink(task, await readRow(`tasks/${blockerId}`, transaction))) {
      throw new Refusal('not-found', 'blocker_unavailable');
    }

    const readTasks = (ids) => readProjectTasks(ids, task.projectId, transaction);
    const blockers = await readTasks(task.blockedBy);
    if (blockers.filter((blocker) => isActiveLink(task, blocker)).length >= MAX_BLOCKERS) {
      throw new Refusal('out-of-range', 'too_many_blockers', { limit: MAX_BLOCKERS });
    }

    const readBlockerIds = async (ids) => (await readTasks(ids)).flatMap((row) => row.blockedBy);
    if (await wouldCreateCycle(taskId, blockerId, readBlockerIds)) {
      throw new Refusal('failed-precondition', 'dependency_cycle');
    }
    const blockedBy = [...blockers.map(({ id }) => id), blockerId];
    writeTaskFields(transaction, task, { blockedBy }, caller.userId);
  });
}

export function removeBlocker({ taskId, blockerId }, caller) {
  return db.runTransaction(async (transaction) => {
    const { task } = await requireEditableTask(taskId, caller, { pro: true, transaction });
    if (!task.blockedBy.includes(blockerId)) return;
    const blockedBy = task.blockedBy.filter((id) => id !== blockerId);
    writeTaskFields(transaction, task, { blockedBy }, caller.userId);
  });
}
