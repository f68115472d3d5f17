import { useTranslation } from 'react-i18next';

import { useOpenUpgrade } from '../../hooks/billing/useOpenUpgrade';
import { useProAccess } from '../../hooks/billing/useProAccess';
import { FirstSyncGate } from '../Sync/FirstSyncGate';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { getLimitValues, PRO_FEATURE_ICONS } from './proFeatures';

/** Says why `feature` is locked and links to Upgrade. `message` replaces the default reason. */
export function UpgradePrompt({ feature, projectId, message, style }) {
  const { t } = useTranslation('billing');
  const openUpgrade = useOpenUpgrade(feature, projectId);
  const { hasLapsed, otherOwnerName } = useProAccess(projectId);

  const reasonKey = hasLapsed ? 'prompt.lapsed' : `features.${feature}.description`;
  const reason = message ?? t(reasonKey, getLimitValues());
  const purchaseLabel = t(hasLapsed ? 'prompt.renew' : 'prompt.upgrade');
  return (
    <FirstSyncGate>
      <Card style={style}>
        <EmptyState
          isCompact
          icon={PRO_FEATURE_ICONS[feature]}
          title={t(`features.${feature}.gate`)}
          message={
            otherOwnerName ? `${reason} ${t('prompt.askOwner', { name: otherOwnerName })}` : reason
          }
          actionLabel={otherOwnerName ? t('prompt.learnMore') : purchaseLabel}
          onAction={openUpgrade}
        />
      </Card>
    </FirstSyncGate>
  );
}
