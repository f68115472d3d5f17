import { useSyncExternalStore } from 'react';

import { navigationRef } from '../services/navigationRef';

function subscribeToNavigation(listener) {
  const unsubscribers = ['ready', 'state'].map((type) => navigationRef.addListener(type, listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Returns `selector(route)` for the focused screen. The result must be a primitive. */
export function useCurrentRoute(selector) {
  return useSyncExternalStore(subscribeToNavigation, () => {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    return route && selector(route);
  });
}
