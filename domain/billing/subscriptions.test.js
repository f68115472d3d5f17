import { DAY_MS, HOUR_MS, MINUTE_MS } from '../days.js';
import { derivePlan, getNextVerificationTime } from './subscriptions.js';

const NOW = Date.parse('2027-03-10T12:00Z');

describe('getNextVerificationTime', () => {
  test.each([
    ['daily in mid-period', 20 * DAY_MS, DAY_MS],
    ['hourly on the last day', DAY_MS, HOUR_MS],
    ['at the expiry itself', MINUTE_MS, MINUTE_MS],
    ['every five minutes just after the expiry', 0, 5 * MINUTE_MS],
    ['daily during billing retry', -30 * DAY_MS, DAY_MS],
  ])('verifies %s', (_name, msToExpiry, expectedDelay) => {
    expect(getNextVerificationTime(NOW + msToExpiry, NOW)).toBe(NOW + expectedDelay);
  });

  test('stops once billing retry has ended', () => {
    expect(getNextVerificationTime(NOW - 61 * DAY_MS, NOW)).toBeNull();
  });
});

describe('derivePlan', () => {
  const expired = { expiresAt: NOW, willRenew: true };

  test('is free from the instant of expiry', () => {
    expect(derivePlan([expired], NOW)).toEqual({
      plan: 'free',
      proExpiresAt: NOW,
      proWillRenew: false,
    });
  });

  test('follows the subscription that expires last', () => {
    const active = { expiresAt: NOW + 1, willRenew: false };
    expect(derivePlan([expired, active], NOW)).toEqual({
      plan: 'pro',
      proExpiresAt: NOW + 1,
      proWillRenew: false,
    });
  });
});
