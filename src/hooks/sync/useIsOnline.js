import { useSyncStatus } from '../data/useSyncStatus';

export function useIsOnline() {
  return useSyncStatus(({ isOnline }) => isOnline);
}
