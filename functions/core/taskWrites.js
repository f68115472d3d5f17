import { Refusal } from '../../domain/errors.js';
import { requireProject } from './access.js';
import { db, readRow, stampFields } from './database.js';

/** Returns `{ task, project }` if the caller can edit the task and it is not in the Trash. */
export async function requireEditableTask(taskId, caller, { pro, transaction }) {
  const task = await readRow(`tasks/${taskId}`, transaction);
  if (!task) throw new Refusal('not-found', 'task_not_stored');
  const options = { role: 'editor', pro, transaction };
  const project = await requireProject(task.projectId, caller, options);
  if (task.deletedAt) throw new Refusal('failed-precondition', 'task_in_trash');
  return { task, project };
}

/** Writes `fields` that only the server may set, as the next version of `task`. */
export function writeTaskFields(transaction, task, fields, userId) {
  const versionFields = { version: task.version + 1, updatedBy: userId, updatedFrom: null };
  transaction.update(db.doc(`tasks/${task.id}`), stampFields({ ...fields, ...versionFields }));
}
