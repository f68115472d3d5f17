import { DAY_MS, HOUR_MS, MINUTE_MS } from '../days.js';
import { isPro } from '../plans.js';

// The stores retry a failed renewal payment for up to 60 days.
const BILLING_RETRY_MS = 60 * DAY_MS;

function getVerificationInterval(msFromExpiry) {
  if (msFromExpiry < HOUR_MS) return 5 * MINUTE_MS;
  if (msFromExpiry < 2 * DAY_MS) return HOUR_MS;
  return DAY_MS;
}

/**
 * Returns when to query the store about a subscription again, or null once it can no longer renew.
 * The interval is daily, to detect refunds, and shorter around `expiresAt`, to detect renewals.
 */
export function getNextVerificationTime(expiresAt, now) {
  if (now - expiresAt > BILLING_RETRY_MS) return null;
  const nextTime = now + getVerificationInterval(Math.abs(expiresAt - now));
  return expiresAt > now ? Math.min(nextTime, expiresAt) : nextTime;
}

/** Returns the plan that a user's `subscriptions` (at least one) grant at `now`. */
export function derivePlan(subscriptions, now) {
  const latest = subscriptions.reduce((a, b) => (b.expiresAt > a.expiresAt ? b : a));
  const isActive = latest.expiresAt > now;
  return {
    plan: isActive ? 'pro' : 'free',
    proExpiresAt: latest.expiresAt,
    proWillRenew: isActive && latest.willRenew,
  };
}

/** True if `holder` (a user, team or project) had Pro and it has expired. */
export function hasProLapsed(holder, now) {
  return Boolean(holder.proExpiresAt) && !isPro(holder, now);
}
