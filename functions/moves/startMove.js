import { canBeAssigned } from '../../domain/access.js';
import { getChargedBytes, hasStorageFor } from '../../domain/attachments.js';
import { Refusal } from '../../domain/errors.js';
import { applyChange } from '../../domain/tasks/applyChange.js';
import { buildMoveTombstone } from '../../domain/tasks/moveTombstone.js';
import { getDefaultPosition } from '../../domain/tasks/positions.js';
import { requireProject } from '../core/access.js';
import { db, readRow, readRows, stampFields } from '../core/database.js';
import { requireEditableTask, writeTaskFields } from '../core/taskWrites.js';

// These reads take no locks: each file is checked against the quota again as it moves.
async function assertFilesFit(task, project, now) {
  const query = db.collection('attachments').where('taskId', '==', task.id);
  const incomingBytes = (await readRows(query))
    .filter((attachment) => attachment.teamId !== project.teamId)
    .reduce((total, attachment) => total + getChargedBytes(attachment), 0);
  if (incomingBytes === 0) return;

  const team = await readRow(`teams/${project.teamId}`);
  if (!hasStorageFor(team, incomingBytes, now)) {
    throw new Refusal('resource-exhausted', 'storage_full');
  }
}

function buildMovedTask(task, project, { userId, now }) {
  const payload = { projectId: project.id, position: getDefaultPosition(now), blockedBy: [] };
  if (!canBeAssigned(project, task.ownerId, now)) {
    payload.ownerId = project.visibility === 'private' ? userId : null;
  }
  return applyChange(task, { payload, createdAt: now }, { project, actorId: userId, now });
}

/**
 * The atomic half of a move: the task changes project, and with it who can read its history.
 * The `taskMoves` document remains until `finishMove` has moved its comments and attachments.
 */
export function startMove({ taskId, projectId }, caller) {
  return db.runTransaction(async (transaction) => {
    const { task } = await requireEditableTask(taskId, caller, { transaction });
    if (task.projectId === projectId) return;
    const project = await requireProject(projectId, caller, { role: 'editor', transaction });
    await assertFilesFit(task, project, caller.now);

    const tombstone = buildMoveTombstone(task, caller.now);
    writeTaskFields(transaction, task, buildMovedTask(task, project, caller), caller.userId);
    transaction.set(db.doc(`tasks/${tombstone.id}`), stampFields(tombstone));
    transaction.set(db.doc(`taskMoves/${taskId}`), { startedAt: caller.now });
  });
}
