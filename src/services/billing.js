import * as z from 'zod/mini';

/**
 * The device half of subscriptions. An entry point passes an implementation to the app as
 * `services.billing`; test/contracts/billing.js checks one. Every method rejects when the store
 * reports a failure, and with the code BILLING_TIMEOUT_CODE when it does not respond.
 *
 * @typedef {object} Billing
 * @property {() => Promise<Offer[]>} getOffers
 * @property {(offerId: string, buyer: { accountId: string }) => Promise<PurchaseResult>} purchase
 *   The store keeps `accountId` with the purchase and returns it in the entitlement.
 * @property {() => Promise<Entitlement | null>} restore
 *   Fetches the store account's active subscription. The store may ask the user to sign in.
 * @property {() => Promise<Entitlement | null>} getEntitlement
 *   Resolves to the active subscription that this device knows of, without a prompt.
 */

/** An Offer. The store localizes `price`, including its currency. */
export const offerSchema = z.object({
  id: z.string(),
  period: z.enum(['month', 'year']),
  price: z.string(),
});

/** A PurchaseResult. `receipt` is opaque to the app; the server verifies it. */
export const purchaseResultSchema = z.union([
  z.object({ status: z.literal('purchased'), receipt: z.string() }),
  z.object({ status: z.enum(['pending', 'cancelled']) }),
]);

/** An Entitlement. `manageUrl` is the store's page for changing or cancelling the subscription. */
export const entitlementSchema = z.object({
  receipt: z.string(),
  accountId: z.string(),
  expiresAt: z.number(),
  manageUrl: z.string(),
});
