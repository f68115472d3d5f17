import { isLive } from '../../domain/tasks/states.js';
import { moveAttachments } from '../attachments/moveAttachments.js';
import { db, readRows } from '../core/database.js';

export function queryProjectAttachments(projectId) {
  return db.collection('attachments').where('projectId', '==', projectId);
}

/** Updates each attachment of the project to its task's current project and team. */
export async function reconcileAttachments(projectId, now) {
  const attachments = await readRows(queryProjectAttachments(projectId));
  const taskIds = new Set(attachments.filter(isLive).map(({ taskId }) => taskId));
  for (const taskId of taskIds) await moveAttachments(taskId, now);
}
