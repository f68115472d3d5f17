import { assertCanEditProject, getRole } from '../../domain/access.js';
import { Refusal } from '../../domain/errors.js';
import { isPro } from '../../domain/plans.js';
import { readRow } from './database.js';

/**
 * Returns the project if `userId` has at least `role` ('viewer', 'editor' or 'owner') in it.
 * 'editor' also requires that its tasks are writable now; `pro` requires that its team is on Pro.
 */
export async function requireProject(projectId, { userId, now }, options = {}) {
  const { role = 'viewer', pro = false, transaction } = options;
  const project = await readRow(`projects/${projectId}`, transaction);
  const actualRole = getRole(project, userId);

  if (!actualRole) throw new Refusal('permission-denied', 'no_access');
  if (role === 'owner' && actualRole !== 'owner')
    throw new Refusal('permission-denied', 'read_only');
  if (role === 'editor') assertCanEditProject(project, userId, now);
  if (pro && !isPro(project, now)) throw new Refusal('failed-precondition', 'pro_required');
  return project;
}
