import { useTranslation } from 'react-i18next';

import { useEntitlement } from '../../hooks/billing/useEntitlement';
import { openUrl } from '../../services/openUrl';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function ManageSubscription() {
  const { t } = useTranslation('billing');
  const { data: entitlement, isFetching } = useEntitlement();
  if (!entitlement && !isFetching) return <Notice tone="neutral" message={t('manageElsewhere')} />;

  return (
    <Button
      variant="soft"
      icon="external-link"
      label={t('manage')}
      isLoading={!entitlement}
      onPress={() => openUrl(entitlement.manageUrl)}
    />
  );
}
