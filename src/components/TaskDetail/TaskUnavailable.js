import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';
import { PaneHeader } from './PaneHeader';

function selectCause({ isOnline, isCurrent, loadingProjects }) {
  if (!isOnline) return 'offline';
  return isCurrent && Object.keys(loadingProjects).length === 0 ? 'missing' : 'loading';
}

export function TaskUnavailable({ onClose, isPane }) {
  const { t } = useTranslation('task');
  const cause = useSyncStatus(selectCause);
  const header = isPane ? (
    <PaneHeader onClose={onClose} />
  ) : (
    <ScreenHeader hasBack isCompact onBack={onClose} title={t('task')} />
  );

  return (
    <Screen isScrollable header={header}>
      {cause === 'loading' ? (
        <Skeleton count={4} />
      ) : (
        <EmptyState
          icon={cause === 'offline' ? 'wifi-off' : 'eye-off'}
          title={t(`${cause}.title`)}
          message={t(`${cause}.message`)}
          actionLabel={t(isPane ? 'common:close' : 'goBack')}
          onAction={onClose}
        />
      )}
    </Screen>
  );
}
