import { useEffect } from 'react';

import { useSyncStatus } from '../hooks/data/useSyncStatus';
import { preloadScreens } from '../components/lazyScreens';

const PRELOAD_DELAY_MS = 1000;

/** Loads the lazy screens once the first screen has its data. */
export function usePreloadScreens() {
  const isCurrent = useSyncStatus((status) => status.isCurrent);
  useEffect(() => {
    if (!isCurrent) return undefined;
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isCurrent]);
}
