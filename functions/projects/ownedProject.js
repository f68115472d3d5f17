import { Refusal } from '../../domain/errors.js';
import { requireProject } from '../core/access.js';
import { db, stampFields } from '../core/database.js';

/** Returns a project that the caller owns and may share or delete: any but their Inbox. */
export async function requireOwnedProject(projectId, caller, options) {
  const project = await requireProject(projectId, caller, { ...options, role: 'owner' });
  if (project.isInbox) throw new Refusal('failed-precondition', 'inbox_is_private');
  return project;
}

/** Replaces the whole document, so `project` must derive from a read in the same transaction. */
export function writeProject(transaction, project) {
  transaction.set(db.doc(`projects/${project.id}`), stampFields(project));
}

export function markShared(transaction, project) {
  if (project.visibility !== 'shared')
    writeProject(transaction, { ...project, visibility: 'shared' });
}
