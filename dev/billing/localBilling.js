import { BILLING_TIMEOUT_CODE } from '../../domain/billing/purchases.js';
import { createDeviceIdLoader } from '../deviceId.js';
import { postJson } from '../postJson.js';

const GATEWAY_TIMEOUT_STATUS = 504;

/** The Billing stand-in, for the dev app entry. Each device is one customer of the test store. */
export function createLocalBilling({ storeUrl, storage }) {
  const loadCustomerId = createDeviceIdLoader(storage, 'dev.storeCustomerId');

  async function callStore(path, body) {
    try {
      return await postJson(storeUrl + path, { ...body, customerId: await loadCustomerId() });
    } catch (error) {
      if (error.status === GATEWAY_TIMEOUT_STATUS) error.code = BILLING_TIMEOUT_CODE;
      if (error.status === undefined) error.reason = 'network';
      throw error;
    }
  }

  async function getEntitlement() {
    const subscription = await callStore('/entitlement');
    if (!subscription) return null;
    const { receipt, accountId, expiresAt } = subscription;
    return { receipt, accountId, expiresAt, manageUrl: storeUrl };
  }

  return {
    getOffers: () => callStore('/offers'),
    purchase: (offerId, { accountId }) => callStore('/purchase', { offerId, accountId }),
    restore: getEntitlement,
    getEntitlement,
  };
}
