import { useTranslation } from 'react-i18next';

import { useOpenUpgrade } from '../../hooks/billing/useOpenUpgrade';
import { useSubscriptionStatus } from '../../hooks/billing/useSubscriptionStatus';
import { SettingsRow } from '../ui/SettingsRow';

export function SubscriptionRow() {
  const { t } = useTranslation('billing');
  const { isActive, description } = useSubscriptionStatus();
  const openUpgrade = useOpenUpgrade();
  return (
    <SettingsRow
      icon="star"
      label={t(isActive ? 'productName' : 'status.freeName')}
      description={description}
      onPress={openUpgrade}
    />
  );
}
