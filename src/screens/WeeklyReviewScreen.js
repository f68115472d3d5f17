import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradePrompt } from '../components/Billing/UpgradePrompt';
import { ReviewSession } from '../components/Coaching/ReviewSession';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { useHasPersonalPro } from '../hooks/billing/useHasPersonalPro';
import { useReviewDecisions } from '../hooks/coaching/useReviewDecisions';
import { useSyncStatus } from '../hooks/data/useSyncStatus';
import { isConnecting } from '../hooks/sync/useIsLoadingAccount';

export function WeeklyReviewScreen() {
  const { t } = useTranslation('coaching');
  const hasPro = useHasPersonalPro();
  const isSyncing = useSyncStatus(isConnecting);
  const { decisions, saveDecisions } = useReviewDecisions();
  // A review lists its tasks once, so it waits for the first sync and ignores later ones.
  const [hasSynced, setHasSynced] = useState(!isSyncing);
  if (!hasSynced && !isSyncing) setHasSynced(true);

  const isReady = hasSynced && decisions !== null;
  if (isReady && hasPro) {
    return <ReviewSession decisions={decisions} saveDecisions={saveDecisions} />;
  }
  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={t('review.title')} />}>
      {isReady ? <UpgradePrompt feature="coaching" /> : <Skeleton height={116} />}
    </Screen>
  );
}
