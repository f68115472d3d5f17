import { moveAttachments } from '../attachments/moveAttachments.js';
import { db, readRow, stamp } from '../core/database.js';

const COMMENT_BATCH_SIZE = 300;

/** Returns the number of comments moved. It reads the task again, as it may have moved since. */
function moveCommentBatch(taskId) {
  return db.runTransaction(async (transaction) => {
    const task = await readRow(`tasks/${taskId}`, transaction);
    if (!task) return 0;
    const { projectId } = task;
    const query = db.collection(`tasks/${taskId}/comments`).where('projectId', '!=', projectId);
    const comments = await transaction.get(query.limit(COMMENT_BATCH_SIZE));
    for (const comment of comments.docs) {
      transaction.update(comment.ref, stamp({ projectId, version: comment.get('version') + 1 }));
    }
    return comments.size;
  });
}

/** Moves a task's comments and attachments to the task's project. It is safe to repeat. */
export async function finishMove(taskId, now) {
  const movePath = `taskMoves/${taskId}`;
  const move = await readRow(movePath);
  if (!move) return;

  let movedCount;
  do {
    movedCount = await moveCommentBatch(taskId);
  } while (movedCount === COMMENT_BATCH_SIZE);
  await moveAttachments(taskId, now);

  // A later move of the same task replaces the record, and has to keep it until it is finished.
  await db.runTransaction(async (transaction) => {
    const latestMove = await readRow(movePath, transaction);
    if (latestMove?.startedAt === move.startedAt) transaction.delete(db.doc(movePath));
  });
}
