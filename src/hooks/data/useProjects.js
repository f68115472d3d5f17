import { compareByName } from '../../../domain/compareByName';
import { useRows } from './useRows';

const isActive = (project) => !project.archived;
const compareProjects = (a, b) => b.isInbox - a.isInbox || compareByName(a, b);

/** Unarchived projects: the Inbox, then the others by name. */
export function useProjects() {
  return useRows('project', isActive, compareProjects);
}
