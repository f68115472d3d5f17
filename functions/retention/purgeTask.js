import { removeAttachments } from '../attachments/removeAttachments.js';
import { db, deleteAndRetire } from '../core/database.js';
import { deleteMatches } from '../core/deleteMatches.js';

export async function purgeTask(reference, context) {
  const queryByTask = (name) => db.collection(name).where('taskId', '==', reference.id);
  await removeAttachments(queryByTask('attachments'), context);
  await deleteMatches(queryByTask('reminderChecks'));
  // The task is deleted last, so that an interrupted purge finds it again.
  for (const collection of await reference.listCollections()) await db.recursiveDelete(collection);
  await deleteAndRetire(reference);
}
