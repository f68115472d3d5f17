import { getDeviceKey } from '../../domain/changes/planWrites.js';
import { db, readRow, readRows, stamp } from '../core/database.js';
import { createResumableJob } from '../core/resumableJob.js';

const BATCH_SIZE = 200;

/** Returns the number of tasks updated. Trashed tasks are included, as they can be restored. */
function unassignBatch({ projectId, userId, actorId }) {
  const query = db
    .collection('tasks')
    .where('projectId', '==', projectId)
    .where('ownerId', '==', userId)
    .where('completedAt', '==', null)
    .limit(BATCH_SIZE);

  return db.runTransaction(async (transaction) => {
    const project = await readRow(`projects/${projectId}`, transaction);
    // The user can have rejoined before an interrupted job resumes.
    if (!project || project.memberIds.includes(userId)) return 0;

    const tasks = await readRows(query, transaction);
    for (const task of tasks) {
      const fields = {
        ownerId: null,
        assignedBy: null,
        version: task.version + 1,
        updatedBy: actorId,
        updatedFrom: getDeviceKey(actorId, 'server'),
      };
      transaction.update(db.doc(`tasks/${task.id}`), stamp(fields));
    }
    return tasks.length;
  });
}

export async function unassignOpenTasks({ projectId, userIds, actorId }) {
  for (const userId of userIds) {
    let taskCount;
    do {
      taskCount = await unassignBatch({ projectId, userId, actorId });
    } while (taskCount === BATCH_SIZE);
  }
}

/** Leaves the open tasks of former members with no owner. */
export const taskUnassignment = createResumableJob('taskUnassignments', unassignOpenTasks);
