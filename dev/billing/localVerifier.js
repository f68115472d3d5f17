import { postJson } from '../postJson.js';

/** The PurchaseVerifier stand-in, for the dev functions entry. */
export function createLocalVerifier({ storeUrl }) {
  return {
    async verifyPurchase(receipt) {
      const subscription = await postJson(`${storeUrl}/verify`, { receipt });
      if (!subscription) return null;
      const { id, expiresAt, willRenew } = subscription;
      return { subscriptionId: id, expiresAt, willRenew };
    },
  };
}
