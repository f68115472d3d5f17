import { diffTask } from '../../domain/history/diffTask.js';
import { db } from '../core/database.js';

/** The revision's id is the task's version, so a redelivered trigger rewrites the same document. */
async function recordRevision({ before, after }) {
  const diff = before ? diffTask(before, after) : {};
  if (Object.keys(diff).length === 0) return;

  const taskReference = db.doc(`tasks/${after.id}`);
  const revisionReference = taskReference.collection('revisions').doc(String(after.version));
  await revisionReference.set({
    taskId: after.id,
    version: after.version,
    changedBy: after.updatedBy,
    changedAt: after.updatedAt,
    diff,
  });
  // A late trigger must not leave a deleted project's text behind. A transaction would lock the
  // task against the edits that follow.
  if (!(await taskReference.get()).exists) await revisionReference.delete();
}

export function createHistoryFeature() {
  return { onTaskWritten: recordRevision };
}
