import { useTranslation } from 'react-i18next';

import { useAccount } from '../data/useAccount';

/** Returns `getMemberName(userId)`: "You", a member's name, or a label for someone who left. */
export function useMemberName(project) {
  const { t } = useTranslation('task');
  const account = useAccount();
  return (userId) => {
    if (!account.isClient && userId === account.userId) return t('common:you');
    return project.members[userId]?.displayName ?? t('formerMember');
  };
}
