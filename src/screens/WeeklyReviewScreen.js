import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradePrompt } from '../components/Billing/UpgradePrompt';
import { ReviewSession } from '../components/Coaching/ReviewSession';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { useHasPersonalPro } from '../hooks/billing/useHasPersonalPro';
import { useSyncStatus } from '../hooks/data/useSyncStatus';

export function WeeklyReviewScreen() {
  const { t } = useTranslation('coaching');
  const hasPro = useHasPersonalPro();
  const isSyncing = useSyncStatus((status) => status.isOnline && !status.isCurrent);
  // A review lists its tasks once, so it waits for the first sync and ignores later ones.
  const [hasSynced, setHasSynced] = useState(!isSyncing);
  if (!hasSynced && !isSyncing) setHasSynced(true);

  if (hasSynced && hasPro) return <ReviewSession />;
  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={t('review.title')} />}>
      {hasSynced ? <UpgradePrompt feature="coaching" /> : <Skeleton height={116} />}
    </Screen>
  );
}
