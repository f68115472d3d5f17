import { getChargedBytes, hasStorageFor } from '../../domain/attachments.js';
import { hasFollowedTask } from '../../domain/tasks/moveTombstone.js';
import { db, readRow, readRows } from '../core/database.js';
import { readMoveTombstone } from '../core/readMoveTombstone.js';
import { updateAttachment } from './writeAttachment.js';

async function getMovedFields(attachment, transaction, now) {
  const task = await readRow(`tasks/${attachment.taskId}`, transaction);
  const project = task && (await readRow(`projects/${task.projectId}`, transaction));
  if (!project) return null;
  const tombstone = await readMoveTombstone(task, transaction);
  const hasFollowed = hasFollowedTask(attachment, task, tombstone);
  if (hasFollowed && project.teamId === attachment.teamId) return null;

  // A file that does not fit the new team stays charged to the old one, so no move exceeds a quota.
  const team = await readRow(`teams/${project.teamId}`, transaction);
  const hasStorage = hasStorageFor(team, getChargedBytes(attachment), now);
  return { projectId: project.id, teamId: hasStorage ? team.id : attachment.teamId };
}

/** Puts a task's attachments in the project that the task is in now. */
export async function moveAttachments(taskId, now) {
  for (const { id } of await readRows(db.collection('attachments').where('taskId', '==', taskId))) {
    await updateAttachment(id, now, (attachment, transaction) =>
      getMovedFields(attachment, transaction, now)
    );
  }
}
