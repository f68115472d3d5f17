import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRows } from '../../hooks/data/useRows';
import { useChatBot } from '../../hooks/integrations/useChatBot';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { SettingsGroup } from '../ui/SettingsGroup';
import { Skeleton } from '../ui/Skeleton';
import { BotSetup } from './BotSetup';
import { ChatAccountLink } from './ChatAccountLink';
import { ChatCommands } from './ChatCommands';
import { ConfirmedRow } from './ConfirmedRow';
import { PendingState } from './PendingState';
import { TOPIC_ICONS } from './topics';

const isAnyTeam = () => true;
// The largest team is the likeliest to have a chat workspace.
const compareBySize = (a, b) => b.memberIds.length - a.memberIds.length;

function TeamBot({ team, provider }) {
  const { t } = useTranslation('integrations');
  const bot = useChatBot(team, provider);
  const names = {
    app: t(`${provider}.name`),
    team: team.name,
    owner: team.members[team.ownerId].displayName,
  };

  if (bot.isLoading || bot.error) return <PendingState state={bot} />;
  if (!bot.isConnected && bot.canManage) return <BotSetup bot={bot} provider={provider} />;
  if (!bot.isConnected) {
    return (
      <EmptyState
        isCompact
        icon={TOPIC_ICONS[provider]}
        title={t('chat.notConnected')}
        message={t('chat.askOwner', names)}
      />
    );
  }
  return (
    <>
      <ChatAccountLink bot={bot} provider={provider} names={names} />
      <ChatCommands provider={provider} />
      {bot.canManage && (
        <SettingsGroup title={team.name}>
          <ConfirmedRow
            isDestructive
            icon="power"
            label={t('chat.disconnect', names)}
            disabled={bot.isUpdating}
            question={t('chat.disconnection', { ...names, returnObjects: true })}
            onConfirm={bot.remove}
          />
        </SettingsGroup>
      )}
    </>
  );
}

export function ChatPanel({ topic: provider }) {
  const { t } = useTranslation('integrations');
  const teams = useRows('team', isAnyTeam, compareBySize);
  const navigation = useNavigation();
  const teamId = useRoute().params.team;
  const team = teams.find(({ id }) => id === teamId) ?? teams[0];
  if (!team) return <Skeleton count={2} />;

  return (
    <>
      {teams.length > 1 && (
        <ChipRow role="group" aria-label={t('chat.team')}>
          {teams.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              isSelected={id === team.id}
              onPress={() => navigation.setParams({ team: id })}
            />
          ))}
        </ChipRow>
      )}
      <TeamBot key={team.id} team={team} provider={provider} />
    </>
  );
}
