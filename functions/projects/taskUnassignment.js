import { getDeviceKey } from '../../domain/changes/planWrites.js';
import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { db, readRow, stampFields, toRow } from '../core/database.js';
import { createResumableJob } from '../core/resumableJob.js';

const BATCH_SIZE = 200;

/** Includes trashed tasks, because they can be restored. */
async function findAssignedTasks(projectId, userId) {
  const { docs } = await db
    .collection('tasks')
    .where('projectId', '==', projectId)
    .where('ownerId', '==', userId)
    .where('completedAt', '==', null)
    .select()
    .get();
  return docs.map(({ ref }) => ref);
}

function unassignTasks(references, { projectId, userId, actorId }) {
  const fields = {
    ownerId: null,
    assignedBy: null,
    updatedBy: actorId,
    updatedFrom: getDeviceKey(actorId, 'server'),
  };
  const isStillAssigned = (task) => task?.projectId === projectId && task.ownerId === userId;

  return db.runTransaction(async (transaction) => {
    const project = await readRow(`projects/${projectId}`, transaction);
    // The user can have rejoined before an interrupted job resumes.
    if (!project || project.memberIds.includes(userId)) return;

    const tasks = (await transaction.getAll(...references)).map(toRow);
    for (const { id, version } of tasks.filter(isStillAssigned)) {
      transaction.update(db.doc(`tasks/${id}`), stampFields({ ...fields, version: version + 1 }));
    }
  });
}

export async function unassignOpenTasks({ projectId, userIds, actorId }) {
  for (const userId of userIds) {
    const references = await findAssignedTasks(projectId, userId);
    for (const batch of splitIntoChunks(references, BATCH_SIZE)) {
      await unassignTasks(batch, { projectId, userId, actorId });
    }
  }
}

/** Leaves the open tasks of former members with no owner. */
export const taskUnassignment = createResumableJob('taskUnassignments', unassignOpenTasks);
