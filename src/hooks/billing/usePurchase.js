import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BILLING_TIMEOUT_CODE } from '../../../domain/billing/purchases';
import { describeError } from '../../locales/describeError';
import { purchaseResultSchema } from '../../services/billing';
import { showToast } from '../../services/toast';
import { useAccount } from '../data/useAccount';
import { useCallOperation } from '../data/useCallOperation';
import { useServices } from '../data/useServices';

// After any other failure to redeem a receipt, the next start tries again.
const FINAL_REASONS = [
  'billing_unavailable',
  'receipt_invalid',
  'receipt_in_use',
  'subscription_expired',
];

function describePurchaseError(error, t) {
  if (FINAL_REASONS.includes(error.reason))
    return { tone: 'danger', message: describeError(error) };
  if (error.code === BILLING_TIMEOUT_CODE)
    return { tone: 'warning', message: t('outcomes.timeout') };
  return { tone: 'danger', message: t('outcomes.failed') };
}

function describePurchase({ data: status, error }, t) {
  if (error) return describePurchaseError(error, t);
  if (!status || status === 'purchased') return null;
  return { tone: status === 'cancelled' ? 'neutral' : 'primary', message: t(`outcomes.${status}`) };
}

/** `notice` describes the last purchase attempt, if it did not activate Pro. */
export function usePurchase() {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const { userId } = useAccount();
  const callOperation = useCallOperation();

  async function redeemReceipt(receipt) {
    await callOperation('billing.redeemReceipt', { receipt });
    showToast({ tone: 'success', message: t('welcome') });
  }

  async function purchaseOffer(offerId) {
    const result = purchaseResultSchema.parse(
      await billing.purchase(offerId, { accountId: userId })
    );
    try {
      if (result.status === 'purchased') await redeemReceipt(result.receipt);
      return result.status;
    } catch (error) {
      if (FINAL_REASONS.includes(error.reason)) throw error;
      return 'unconfirmed';
    }
  }

  async function restorePurchase() {
    const entitlement = await billing.restore();
    if (entitlement) await redeemReceipt(entitlement.receipt);
    else showToast({ message: t('outcomes.nothingToRestore') });
  }

  const purchase = useMutation({ mutationFn: purchaseOffer });
  const restore = useMutation({
    mutationFn: restorePurchase,
    onError: (error) =>
      showToast({
        tone: 'danger',
        message: error.reason ? describeError(error) : t('errors.store_unreachable'),
      }),
  });

  return {
    purchaseOffer: (offerId) => purchase.mutate(offerId),
    restorePurchase: () => restore.mutate(),
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    notice: describePurchase(purchase, t),
  };
}
