import { findDefaultProject } from '../../domain/integrations/defaultProject.js';
import { getInboxId } from '../../domain/projects.js';
import { applyServerChange } from '../core/changes.js';

function createInbox(userId, now) {
  const change = { entity: 'project', kind: 'create', entityId: getInboxId(userId) };
  return applyServerChange({ ...change, payload: { name: 'Inbox' } }, { userId, now });
}

/** The user's default project while it is writable; otherwise the Inbox, created on first use. */
export async function resolveDefaultProject(user, projects, now) {
  const project =
    findDefaultProject(user, projects, now) ?? projects.find(({ isInbox }) => isInbox);
  return project ?? createInbox(user.id, now);
}
