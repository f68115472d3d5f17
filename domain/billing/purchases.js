/** The `code` of the error with which a Billing method rejects when the store does not respond. */
export const BILLING_TIMEOUT_CODE = 'billing/timeout';

/** True if the store holds a payment by `user` that the server has not recorded. */
export function isEntitlementUnconfirmed(entitlement, user, now) {
  return (
    entitlement?.accountId === user.id &&
    entitlement.expiresAt > Math.max(now, user.proExpiresAt ?? 0)
  );
}
