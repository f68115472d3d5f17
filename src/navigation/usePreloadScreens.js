import { useEffect } from 'react';

import { PROJECT_VIEWS } from '../components/Project/projectViews';
import { LazyQuickAddForm } from '../components/QuickAdd/LazyQuickAddForm';
import { LazyTaskDetail } from '../components/TaskDetail/LazyTaskDetail';
import { useSession } from '../hooks/data/useSession';
import { useSyncStatus } from '../hooks/data/useSyncStatus';
import { isConnecting } from '../hooks/sync/useIsLoadingAccount';
import { forEachAfterPaint } from '../services/forEachAfterPaint';
import { ROUTES } from './routes';

const EDITING_COMPONENTS = [LazyQuickAddForm, LazyTaskDetail];
const SCREENS = [...Object.values(PROJECT_VIEWS), ...ROUTES.map((route) => route.getComponent())];

/** Loads the lazy ones among `components`. */
function usePreload(components, isEnabled) {
  useEffect(() => {
    if (isEnabled) return forEachAfterPaint(components, (component) => component.preload?.());
  }, [components, isEnabled]);
}

/** Loads the code outside the start bundle, so that each screen opens at once, and offline too. */
export function usePreloadScreens() {
  const isSignedIn = useSession().status === 'signedIn';
  const isSyncing = useSyncStatus(isConnecting);
  usePreload(EDITING_COMPONENTS, isSignedIn);
  usePreload(SCREENS, isSignedIn && !isSyncing);
}
