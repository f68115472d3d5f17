import { getServiceUrl } from '../../dev/addresses.js';
import { postJson } from '../../dev/postJson.js';

const STORE_URL = getServiceUrl('testStore');

/** Resolves once the device with `token` has a socket open to the push relay. */
export function waitForPushConnection(token, relayUrl = getServiceUrl('pushRelay')) {
  return postJson(`${relayUrl}/wait-for-connection`, { token });
}

export function waitForPushDisconnection(token, relayUrl = getServiceUrl('pushRelay')) {
  return postJson(`${relayUrl}/wait-for-disconnection`, { token });
}

/** Buys a subscription at the test store without telling the server. Resolves to its receipt. */
export async function buySubscription({ id }) {
  const order = { accountId: id, customerId: id, offerId: 'pro_monthly' };
  return (await postJson(`${STORE_URL}/purchase`, order)).receipt;
}

export function setNextPurchaseOutcome(user, outcome) {
  return postJson(`${STORE_URL}/outcome`, { accountId: user.id, outcome });
}

/** `action` is 'charge', 'cancel' or 'expire'. */
export function manageSubscription(user, action) {
  return postJson(`${STORE_URL}/manage`, { accountId: user.id, action });
}
