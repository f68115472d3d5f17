import { splitIntoChunks } from '../../domain/splitIntoChunks.js';
import { hasFollowedTask } from '../../domain/tasks/moveTombstone.js';
import { moveAttachments } from '../attachments/moveAttachments.js';
import { db, readRow, stampFields, toRow } from '../core/database.js';
import { readMoveTombstone } from '../core/readMoveTombstone.js';

const COMMENT_BATCH_SIZE = 300;

/** It reads the task again, because a later move may have overtaken this one. */
function moveCommentBatch(taskId, references) {
  return db.runTransaction(async (transaction) => {
    const task = await readRow(`tasks/${taskId}`, transaction);
    if (!task) return;
    const tombstone = await readMoveTombstone(task, transaction);
    for (const snapshot of await transaction.getAll(...references)) {
      const comment = toRow(snapshot);
      if (!comment || hasFollowedTask(comment, task, tombstone)) continue;
      const fields = { projectId: task.projectId, version: comment.version + 1 };
      transaction.update(snapshot.ref, stampFields(fields));
    }
  });
}

async function moveComments(taskId) {
  const references = await db.collection(`tasks/${taskId}/comments`).listDocuments();
  for (const batch of splitIntoChunks(references, COMMENT_BATCH_SIZE)) {
    await moveCommentBatch(taskId, batch);
  }
}

/** Moves a task's comments and attachments to the task's project. It is safe to repeat. */
export async function finishMove(taskId, now) {
  const movePath = `taskMoves/${taskId}`;
  const move = await readRow(movePath);
  if (!move) return;

  await moveComments(taskId);
  await moveAttachments(taskId, now);

  // A later move of the same task replaces the record, and has to keep it until it is finished.
  await db.runTransaction(async (transaction) => {
    const latestMove = await readRow(movePath, transaction);
    if (latestMove?.startedAt === move.startedAt) transaction.delete(db.doc(movePath));
  });
}
