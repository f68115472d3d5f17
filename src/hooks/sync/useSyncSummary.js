import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatNumber } from '../../locales/format';
import { useSyncStatus } from '../data/useSyncStatus';
import { useHasSynced } from './useHasSynced';
import { useIsOnline } from './useIsOnline';

// Online, an edit is sent within milliseconds. The delay keeps the indicator from flashing.
const DISPLAY_DELAY_MS = 2000;

function useIsSustained(condition) {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (!condition) return undefined;
    const timer = setTimeout(() => setHasDelayElapsed(true), DISPLAY_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [condition]);
  return condition && hasDelayElapsed;
}

function countLoadedRows({ loadingProjects }) {
  return Object.values(loadingProjects).reduce((total, rowCount) => total + rowCount, 0);
}

/** Returns `{ icon, tone, text, hasDetails }` for the most pressing sync state, or null. */
export function useSyncSummary() {
  const { t } = useTranslation('sync');
  const isOnline = useIsOnline();
  const hasSynced = useHasSynced();
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const refusedCount = useSyncStatus((status) => status.refused.length);
  const hasStorageError = useSyncStatus((status) => status.hasStorageError);
  const loadedRowCount = useSyncStatus(countLoadedRows);
  const isSendingSlowly = useIsSustained(pendingCount > 0);
  const pendingText = t('unsent', { count: pendingCount });
  const hasDetails = refusedCount > 0;

  if (hasStorageError) {
    return { icon: 'hard-drive', tone: 'danger', text: t('storageError'), hasDetails: true };
  }
  if (!isOnline) {
    const offlineText = t(hasSynced ? 'offline' : 'offlineNotSynced');
    const text = pendingCount > 0 ? t('offlineWithUnsent', { unsent: pendingText }) : offlineText;
    return { icon: 'cloud-off', tone: 'neutral', text, hasDetails };
  }
  if (refusedCount > 0) {
    const text = t('refused', { count: refusedCount });
    return { icon: 'alert-circle', tone: 'warning', text, hasDetails };
  }
  if (loadedRowCount > 0) {
    const text = t('loadingTasks', { total: formatNumber(loadedRowCount) });
    return { icon: 'download-cloud', tone: 'primary', text };
  }
  return isSendingSlowly ? { icon: 'upload-cloud', tone: 'neutral', text: pendingText } : null;
}
