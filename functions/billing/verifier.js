import { logger } from 'firebase-functions/logger';

import { Refusal } from '../../domain/errors.js';

/**
 * The server half of the Billing interface.
 *
 * @typedef {object} PurchaseVerifier
 * @property {(receipt: string) => Promise<VerifiedPurchase | null>} verifyPurchase
 *   Resolves to the subscription's current state at the store, or to null if the store did not
 *   issue `receipt`. Rejects if the store is unreachable.
 *
 * @typedef {object} VerifiedPurchase
 * @property {string} subscriptionId Identical for every receipt and renewal of one subscription.
 * @property {number} expiresAt Epoch milliseconds. After a refund, the time of the refund.
 * @property {boolean} willRenew
 */

/** Returns the active purchase for `receipt`, or throws a Refusal that names the cause. */
export async function requireActivePurchase(billing, receipt, now) {
  if (!billing) throw new Refusal('failed-precondition', 'billing_unavailable');

  const purchase = await billing.verifyPurchase(receipt).catch((error) => {
    logger.warn('verifyPurchase failed', error);
    throw new Refusal('unavailable', 'store_unreachable');
  });
  if (!purchase) throw new Refusal('invalid-argument', 'receipt_invalid');
  if (purchase.expiresAt <= now) throw new Refusal('failed-precondition', 'subscription_expired');
  return purchase;
}
