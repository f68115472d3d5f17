import { useSyncExternalStore } from 'react';

import { isDesktopWindow, subscribeToWindowMode } from '../../services/desktop/installation.web';

export function useIsDesktopWindow() {
  return useSyncExternalStore(subscribeToWindowMode, isDesktopWindow);
}
