import { useTranslation } from 'react-i18next';

import { hasProLapsed } from '../../../domain/billing/subscriptions';
import { toDay } from '../../../domain/days';
import { isPro } from '../../../domain/plans';
import { formatDay } from '../../locales/format';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';

function getStatus(user, now) {
  if (isPro(user, now)) return user.proWillRenew ? 'renews' : 'ends';
  return hasProLapsed(user, now) ? 'lapsed' : 'free';
}

/** The state of the user's own subscription, with a one-line `description`. */
export function useSubscriptionStatus() {
  const { t } = useTranslation('billing');
  const profile = useProfile();
  const now = useNow();
  const status = getStatus(profile, now);
  const date =
    profile.proExpiresAt && formatDay(toDay(profile.proExpiresAt, profile.timezone), 'withYear');

  return {
    isActive: isPro(profile, now),
    hasLapsed: status === 'lapsed',
    description: t(`status.${status}`, { date }),
  };
}
