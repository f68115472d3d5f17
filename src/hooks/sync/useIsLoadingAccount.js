import { useSyncStatus } from '../data/useSyncStatus';

function isLoading({ isOnline, isCurrent, loadingProjects }) {
  return isOnline && (!isCurrent || Object.keys(loadingProjects).length > 0);
}

/** True while rows may still arrive, when an empty list does not yet mean that there are none. */
export function useIsLoadingAccount() {
  return useSyncStatus(isLoading);
}
