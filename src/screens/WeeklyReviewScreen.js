import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UpgradePrompt } from '../components/Billing/UpgradePrompt';
import { ReviewSession } from '../components/Coaching/ReviewSession';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { Skeleton } from '../components/ui/Skeleton';
import { useHasPersonalPro } from '../hooks/billing/useHasPersonalPro';
import { useReviewDecisions } from '../hooks/coaching/useReviewDecisions';
import { useSyncStatus } from '../hooks/data/useSyncStatus';
import { useHasSynced } from '../hooks/sync/useHasSynced';
import { isConnecting } from '../hooks/sync/useIsLoadingAccount';

export function WeeklyReviewScreen() {
  const { t } = useTranslation('coaching');
  const hasPro = useHasPersonalPro();
  const hasSynced = useHasSynced();
  const isSettled = !useSyncStatus(isConnecting) && hasSynced;
  const { decisions, saveDecisions } = useReviewDecisions();
  // A review lists its tasks once, so it waits for the first sync and ignores later ones.
  const [hasSettled, setHasSettled] = useState(isSettled);
  if (isSettled && !hasSettled) setHasSettled(true);

  const isReady = hasSettled && decisions !== null;
  if (isReady && hasPro) {
    return <ReviewSession decisions={decisions} saveDecisions={saveDecisions} />;
  }
  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={t('review.title')} />}>
      <FirstSyncGate>
        {isReady ? <UpgradePrompt feature="coaching" /> : <Skeleton height={116} />}
      </FirstSyncGate>
    </Screen>
  );
}
