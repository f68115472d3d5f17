import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTeams } from '../../hooks/teams/useTeams';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

export function TeamsSection() {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const teams = useTeams();
  if (teams.length === 0) return null;

  return (
    <SettingsGroup title={t('settings:teams')}>
      {teams.map((team) => (
        <SettingsRow
          key={team.id}
          icon="users"
          label={team.name}
          description={t('team.memberCount', { count: team.memberIds.length })}
          onPress={() => navigation.navigate('Team', { teamId: team.id })}
        />
      ))}
    </SettingsGroup>
  );
}
