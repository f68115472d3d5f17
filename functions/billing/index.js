import * as z from 'zod/mini';

import { HOUR_MS } from '../../domain/days.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { refreshDueSubscriptions, writeLapses } from './renewals.js';
import { recordPurchase } from './subscriptions.js';
import { requireActivePurchase } from './verifier.js';

const MAX_RECEIPT_LENGTH = 100_000;
const REDEEM_RATE_LIMIT = { limit: 30, windowMs: HOUR_MS };

export function createBillingFeature({ billing }) {
  return {
    operations: {
      'billing.redeemReceipt': {
        input: z.object({
          receipt: z.string().check(z.minLength(1), z.maxLength(MAX_RECEIPT_LENGTH)),
        }),
        run: async ({ receipt }, { userId, now }) => {
          await enforceRateLimit(`redeemReceipt:${userId}`, { ...REDEEM_RATE_LIMIT, now });
          const purchase = await requireActivePurchase(billing, receipt, now);
          return recordPurchase({ userId, receipt, purchase }, now);
        },
      },
    },
    jobs: {
      // Renewals run first, so a subscription that renews at its expiry never lapses.
      updatePlans: async (now) => {
        try {
          if (billing) await refreshDueSubscriptions(billing, now);
        } finally {
          await writeLapses(now);
        }
      },
    },
  };
}
