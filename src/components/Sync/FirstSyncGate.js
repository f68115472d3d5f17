import { useTranslation } from 'react-i18next';

import { useHasSynced } from '../../hooks/sync/useHasSynced';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

/**
 * Hides `children` before the first sync, when an empty state or a default value would be false.
 * `hasLocalRows` shows them regardless, because they list rows that were created on this device.
 */
export function FirstSyncGate({ isCompact, hasLocalRows, skeletonStyle, children }) {
  const { t } = useTranslation('sync');
  const hasSynced = useHasSynced();
  const isOnline = useIsOnline();

  if (hasSynced || hasLocalRows) return children;
  if (isOnline) return <Skeleton style={skeletonStyle} />;
  return (
    <EmptyState
      isCompact={isCompact}
      icon="wifi-off"
      title={t('notSynced.title')}
      message={t('notSynced.message')}
    />
  );
}
