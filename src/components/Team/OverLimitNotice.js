import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listReadOnlyMemberIds } from '../../../domain/plans';
import { useAccount } from '../../hooks/data/useAccount';
import { useNow } from '../../hooks/data/useNow';
import { useTeams } from '../../hooks/teams/useTeams';
import { Notice } from '../ui/Notice';

/** Tells the owner of `team` how many members cannot edit since Pro lapsed. */
export function OverLimitNotice({ team }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const count = listReadOnlyMemberIds(team, useNow()).length;
  if (count === 0 || team.ownerId !== userId) return null;
  return (
    <Notice
      tone="warning"
      message={t('team.overLimit', { count, name: team.name })}
      actionLabel={t('team.renew')}
      onAction={() => navigation.navigate('Upgrade')}
    />
  );
}

export function OverLimitNotices() {
  return useTeams().map((team) => <OverLimitNotice key={team.id} team={team} />);
}
