import { compareByName } from '../../../domain/compareByName';
import { useRows } from '../data/useRows';

const includeAll = () => true;

export function useTeams() {
  return useRows('team', includeAll, compareByName);
}
