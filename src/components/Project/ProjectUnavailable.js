import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '../../hooks/data/useSyncStatus';
import { spacing } from '../../theme/tokens';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Skeleton } from '../ui/Skeleton';

function getState({ isCurrent, isOnline }) {
  if (!isOnline) return 'offline';
  return isCurrent ? 'notFound' : 'loading';
}

/** Shown for a project that is not on the device. `maxWidth` is that of the replaced screen. */
export function ProjectUnavailable({ maxWidth }) {
  const { t } = useTranslation('matrix');
  const navigation = useNavigation();
  const state = useSyncStatus(getState);

  return (
    <Screen maxWidth={maxWidth} header={<ScreenHeader hasBack title={t('project')} />}>
      {state === 'loading' ? (
        <Skeleton count={4} style={{ padding: spacing.gutter }} />
      ) : (
        <EmptyState
          icon={state === 'offline' ? 'wifi-off' : 'folder'}
          title={t(`unavailable.${state}.title`)}
          message={t(`unavailable.${state}.message`)}
          actionLabel={t('common:navigation.goHome')}
          onAction={() => navigation.navigate('Home')}
        />
      )}
    </Screen>
  );
}
