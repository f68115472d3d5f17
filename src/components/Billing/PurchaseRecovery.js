import { useTranslation } from 'react-i18next';

import { isEntitlementUnconfirmed } from '../../../domain/billing/purchases';
import { isPro } from '../../../domain/plans';
import { useAccount } from '../../hooks/data/useAccount';
import { useCallOperation } from '../../hooks/data/useCallOperation';
import { useRow } from '../../hooks/data/useRow';
import { useServices } from '../../hooks/data/useServices';
import { useResumableJob } from '../../hooks/useResumableJob';
import { showToast } from '../../services/toast';

function RecoveryJob({ billing, user }) {
  const { t } = useTranslation('billing');
  const callOperation = useCallOperation();

  useResumableJob(async function redeemUnconfirmedPurchase() {
    const entitlement = await billing.getEntitlement();
    if (!isEntitlementUnconfirmed(entitlement, user, Date.now())) return;
    await callOperation('billing.redeemReceipt', { receipt: entitlement.receipt });
    if (!isPro(user, Date.now())) showToast({ tone: 'success', message: t('welcome') });
  });
  return null;
}

/** Finishes a purchase that the store charged but the server has not recorded. Mounted once. */
export function PurchaseRecovery() {
  const { billing } = useServices();
  const user = useRow('user', useAccount().userId);
  return billing && user ? <RecoveryJob key={user.id} billing={billing} user={user} /> : null;
}
