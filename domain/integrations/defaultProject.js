import { canEditProject } from '../access.js';
import { getInboxId } from '../projects.js';

/** The project that `user` chose for tasks from outside the app, while writable; else the Inbox. */
export function selectDefaultProject(user, projects, now) {
  const chosen = projects.find(({ id }) => id === user.defaultProjectId);
  if (canEditProject(chosen, user.id, now)) return chosen;
  return projects.find(({ id }) => id === getInboxId(user.id));
}
