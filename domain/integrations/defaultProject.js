import { canEditProject } from '../access.js';

/** The project that `user` chose for tasks from outside the app, or undefined for the Inbox. */
export function findDefaultProject(user, projects, now) {
  const project = projects.find(({ id, isInbox }) => id === user.defaultProjectId && !isInbox);
  return canEditProject(project, user.id, now) ? project : undefined;
}
