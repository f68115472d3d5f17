import { useTranslation } from 'react-i18next';

import { DestructiveRow } from '../components/Settings/DestructiveRow';
import { FirstSyncGate } from '../components/Sync/FirstSyncGate';
import { OverLimitNotice } from '../components/Team/OverLimitNotice';
import { RosterSection } from '../components/Team/RosterSection';
import { TeamDetailsSection } from '../components/Team/TeamDetailsSection';
import { TeamUsage } from '../components/Team/TeamUsage';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { SettingsGroup } from '../components/ui/SettingsGroup';
import { Skeleton } from '../components/ui/Skeleton';
import { useAccount } from '../hooks/data/useAccount';
import { useRow } from '../hooks/data/useRow';
import { useIsLoadingAccount } from '../hooks/sync/useIsLoadingAccount';

function TeamSections({ team }) {
  const { userId } = useAccount();
  const isOwner = team.ownerId === userId;
  return (
    <>
      <OverLimitNotice team={team} />
      <TeamUsage team={team} />
      <TeamDetailsSection team={team} isOwner={isOwner} />
      <RosterSection team={team} isOwner={isOwner} />
      {!isOwner && (
        <SettingsGroup>
          <DestructiveRow
            icon="log-out"
            operation="teams.removeMember"
            input={{ teamId: team.id, memberId: userId }}
            textKey="teams:team.leave"
            textValues={{ name: team.name }}
          />
        </SettingsGroup>
      )}
    </>
  );
}

export function TeamScreen({ route, navigation }) {
  const { t } = useTranslation('teams');
  const team = useRow('team', route.params.teamId);
  const isLoading = useIsLoadingAccount();

  return (
    <Screen isScrollable header={<ScreenHeader hasBack title={team?.name ?? t('team.title')} />}>
      {team && <TeamSections team={team} />}
      {!team && isLoading && <Skeleton />}
      {!team && !isLoading && (
        <FirstSyncGate>
          <EmptyState
            icon="users"
            title={t('team.missing.title')}
            message={t('team.missing.message')}
            actionLabel={t('navigation.goHome')}
            onAction={() => navigation.navigate('Home')}
          />
        </FirstSyncGate>
      )}
    </Screen>
  );
}
