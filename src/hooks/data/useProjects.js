import { useRows } from './useRows';

const isActive = (project) => !project.archived;
const compareProjects = (a, b) => b.isInbox - a.isInbox || a.name.localeCompare(b.name);

/** Unarchived projects: the Inbox, then the others by name. */
export function useProjects() {
  return useRows('project', isActive, compareProjects);
}
