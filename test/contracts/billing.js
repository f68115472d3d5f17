import { BILLING_TIMEOUT_CODE } from '../../domain/billing/purchases.js';
import {
  entitlementSchema,
  offerSchema,
  purchaseResultSchema,
} from '../../src/services/billing.js';

const ACCOUNT_ID = 'buyer';

/**
 * Declares the tests that a Billing and PurchaseVerifier pair must pass. `driver` controls the store:
 * - `verifier`: the PurchaseVerifier.
 * - `installApp()`: a Billing for a new store account.
 * - `setNextOutcome(outcome)`: 'cancelled', 'pending', 'failed' or 'timeout'.
 * - `renewSubscription(accountId)`: charges the next period.
 */
export function describeBillingContract(getDriver) {
  describe('Billing contract', () => {
    let billing;
    beforeEach(() => {
      billing = getDriver().installApp();
    });

    async function purchaseFirstOffer() {
      const offer = offerSchema.parse((await billing.getOffers())[0]);
      return purchaseResultSchema.parse(
        await billing.purchase(offer.id, { accountId: ACCOUNT_ID })
      );
    }

    const verifyPurchase = (receipt) => getDriver().verifier.verifyPurchase(receipt);

    test('has nothing to restore before a purchase', async () => {
      expect(await billing.restore()).toBeNull();
    });

    test('issues a receipt that the verifier accepts', async () => {
      const purchase = await verifyPurchase((await purchaseFirstOffer()).receipt);
      expect(purchase.willRenew).toBe(true);
      expect(purchase.expiresAt).toBeGreaterThan(Date.now());
    });

    test('does not verify a receipt that the store did not issue', async () => {
      expect(await verifyPurchase('unknown-receipt')).toBeNull();
    });

    test.each(['getEntitlement', 'restore'])(
      '%s returns the purchased subscription',
      async (method) => {
        const { receipt } = await purchaseFirstOffer();
        const entitlement = entitlementSchema.parse(await billing[method]());
        expect(entitlement.accountId).toBe(ACCOUNT_ID);
        expect(await verifyPurchase(entitlement.receipt)).toEqual(await verifyPurchase(receipt));
      }
    );

    test('reports a renewal through the original receipt', async () => {
      const { receipt } = await purchaseFirstOffer();
      const original = await verifyPurchase(receipt);
      await getDriver().renewSubscription(ACCOUNT_ID);

      const renewed = await verifyPurchase(receipt);
      expect(renewed.subscriptionId).toBe(original.subscriptionId);
      expect(renewed.expiresAt).toBeGreaterThan(original.expiresAt);
    });

    test.each(['cancelled', 'pending'])('grants nothing for a %s purchase', async (status) => {
      await getDriver().setNextOutcome(status);
      expect(await purchaseFirstOffer()).toEqual({ status });
      expect(await billing.getEntitlement()).toBeNull();
    });

    test('rejects a failed purchase', async () => {
      await getDriver().setNextOutcome('failed');
      await expect(purchaseFirstOffer()).rejects.toThrow();
    });

    test('rejects a timeout with its code', async () => {
      await getDriver().setNextOutcome('timeout');
      await expect(purchaseFirstOffer()).rejects.toMatchObject({ code: BILLING_TIMEOUT_CODE });
    });
  });
}
