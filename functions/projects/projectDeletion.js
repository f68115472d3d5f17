import { Refusal } from '../../domain/errors.js';
import { omitMembers } from '../../domain/teams/membership.js';
import { removeAttachments } from '../attachments/removeAttachments.js';
import { db, deleteAndRetire } from '../core/database.js';
import { deleteMatches } from '../core/deleteMatches.js';
import { forEachDocument } from '../core/forEachDocument.js';
import { createResumableJob } from '../core/resumableJob.js';
import { purgeTask } from '../retention/purgeTask.js';
import { requireOwnedProject, writeProject } from './ownedProject.js';
import { queryProjectAttachments, reconcileAttachments } from './projectAttachments.js';
import { revokeExternalAccess } from './visibility.js';

async function purgeProject({ projectId }, context) {
  const queryByProject = (name) => db.collection(name).where('projectId', '==', projectId);

  await revokeExternalAccess(projectId, context.now);
  // A task that has just moved to another project must keep its files.
  await reconcileAttachments(projectId, context.now);
  await removeAttachments(queryProjectAttachments(projectId), context);
  await forEachDocument(queryByProject('tasks').select(), ({ ref }) => purgeTask(ref, context));
  await deleteMatches(queryByProject('clientLinks'));
  await deleteMatches(queryByProject('integrations'));
  await deleteAndRetire(db.doc(`projects/${projectId}`));
}

export const projectDeletion = createResumableJob('projectDeletions', purgeProject);

/**
 * Ends all access to `project` and returns the job that purges it. The document stays until the
 * purge completes, so that nobody can create a project with its id and read the remaining tasks.
 */
export function beginProjectDeletion(transaction, project, now) {
  // The free plan closes client links, and `archived` stops reminders.
  const closedFields = { ownerId: null, archived: true, plan: 'free' };
  writeProject(transaction, { ...omitMembers(project, project.memberIds), ...closedFields });
  return projectDeletion.enqueue(transaction, { projectId: project.id }, now);
}

export async function deleteProject({ projectId, name }, context) {
  const job = await db.runTransaction(async (transaction) => {
    const project = await requireOwnedProject(projectId, context, { transaction });
    if (project.name !== name) throw new Refusal('failed-precondition', 'project_name_mismatch');
    return beginProjectDeletion(transaction, project, context.now);
  });
  await projectDeletion.run(job, context);
}
