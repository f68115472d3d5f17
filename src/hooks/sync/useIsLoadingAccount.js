import { useSyncStatus } from '../data/useSyncStatus';

/** A sync status selector: true while this device fetches any project for the first time. */
export function isFetchingProjects({ isOnline, loadingProjects }) {
  return isOnline && Object.keys(loadingProjects).length > 0;
}

/** A sync status selector: true while the device is online and its copy is not yet current. */
export function isConnecting({ isOnline, isCurrent }) {
  return isOnline && !isCurrent;
}

function isLoading(status) {
  return isConnecting(status) || isFetchingProjects(status);
}

/** True while rows may still arrive, when an empty list does not yet mean that there are none. */
export function useIsLoadingAccount() {
  return useSyncStatus(isLoading);
}
