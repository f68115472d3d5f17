import { isEntitlementUnconfirmed } from './purchases.js';

const NOW = 1000;

test.each([
  ['a payment that the server lacks', { accountId: 'ana', expiresAt: 2000 }, null, true],
  ['a renewal that the server lacks', { accountId: 'ana', expiresAt: 3000 }, 2000, true],
  ['a recorded payment', { accountId: 'ana', expiresAt: 2000 }, 2000, false],
  [
    'a payment by another account on the device',
    { accountId: 'ben', expiresAt: 2000 },
    null,
    false,
  ],
  ['no entitlement', null, null, false],
])('%s', (_name, entitlement, proExpiresAt, expected) => {
  expect(isEntitlementUnconfirmed(entitlement, { id: 'ana', proExpiresAt }, NOW)).toBe(expected);
});
