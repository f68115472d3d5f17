import { compareByName } from '../../../domain/compareByName';
import { useRows } from './useRows';

const isArchived = (project) => project.archived;

export function useArchivedProjects() {
  return useRows('project', isArchived, compareByName);
}
