import { useTranslation } from 'react-i18next';

import { BenefitList } from '../components/Billing/BenefitList';
import { ManageSubscription } from '../components/Billing/ManageSubscription';
import { OfferPicker } from '../components/Billing/OfferPicker';
import { getLimitValues } from '../components/Billing/proFeatures';
import { PurchaseFooter } from '../components/Billing/PurchaseFooter';
import { StoreTerms } from '../components/Billing/StoreTerms';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { GradientBanner } from '../components/ui/GradientBanner';
import { Logo } from '../components/ui/Logo';
import { Notice } from '../components/ui/Notice';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useOffers } from '../hooks/billing/useOffers';
import { useProAccess } from '../hooks/billing/useProAccess';
import { usePurchase } from '../hooks/billing/usePurchase';
import { useReturnAfterUpgrade } from '../hooks/billing/useReturnAfterUpgrade';
import { useSubscriptionStatus } from '../hooks/billing/useSubscriptionStatus';
import { useServices } from '../hooks/data/useServices';
import { useHasSynced } from '../hooks/sync/useHasSynced';

export function UpgradeScreen({ route }) {
  const { feature, projectId } = route.params ?? {};
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const { isActive, hasLapsed, description } = useSubscriptionStatus();
  const { project, otherOwnerName } = useProAccess(projectId);
  const hasSynced = useHasSynced();
  const offerState = useOffers();
  const { purchaseOffer, restorePurchase, isPurchasing, isRestoring, notice } = usePurchase();
  useReturnAfterUpgrade({ feature, projectId });

  // Before the first sync the plan is unknown, and a subscriber could pay twice.
  const canPurchase = Boolean(billing) && hasSynced && !isActive;
  const footer = canPurchase && (
    <PurchaseFooter
      offer={offerState.selectedOffer}
      notice={notice}
      isPurchasing={isPurchasing}
      onPurchase={purchaseOffer}
    />
  );

  return (
    <Screen
      isScrollable
      header={<ScreenHeader hasBack title={t(isActive ? 'activeTitle' : 'title')} />}
      footer={footer}>
      <GradientBanner
        title={t('productName')}
        titleVariant="title"
        message={isActive ? description : t('pitch')}
        trailing={<Logo size={44} />}
      />
      {hasLapsed && (
        <Notice tone="warning" title={description} message={t('lapseDetails', getLimitValues())} />
      )}
      {otherOwnerName !== null && (
        <Notice
          tone="warning"
          message={t('otherTeam', { project: project.name, name: otherOwnerName })}
        />
      )}
      {!billing && !isActive && <Notice tone="neutral" message={t('errors.billing_unavailable')} />}
      <FirstSyncGate isCompact>
        {canPurchase && <OfferPicker {...offerState} />}
        {isActive && <ManageSubscription />}
      </FirstSyncGate>
      <BenefitList firstFeature={feature} />
      {billing && <StoreTerms onRestore={restorePurchase} isRestoring={isRestoring} />}
    </Screen>
  );
}
