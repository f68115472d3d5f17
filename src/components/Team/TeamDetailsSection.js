import { useTranslation } from 'react-i18next';

import { isPro } from '../../../domain/plans';
import { useOpenUpgrade } from '../../hooks/billing/useOpenUpgrade';
import { useNow } from '../../hooks/data/useNow';
import { useOperation } from '../../hooks/data/useOperation';
import { NameRow } from '../Settings/NameRow';
import { SettingsGroup } from '../ui/SettingsGroup';
import { SettingsRow } from '../ui/SettingsRow';

export function TeamDetailsSection({ team, isOwner }) {
  const { t } = useTranslation('teams');
  const now = useNow();
  const openUpgrade = useOpenUpgrade('members');
  const renameMutation = useOperation('teams.rename');
  const ownerName = team.members[team.ownerId].displayName;

  return (
    <SettingsGroup>
      <NameRow
        icon="edit-3"
        label={t('team.name')}
        name={team.name}
        canEdit={isOwner}
        isSaving={renameMutation.isPending}
        onSave={(name, closeSheet) =>
          renameMutation.mutate({ teamId: team.id, name }, { onSuccess: closeSheet })
        }
      />
      <SettingsRow
        icon="star"
        label={t('team.plan')}
        description={isOwner ? t('team.ownPlan') : t('team.ownerPlan', { ownerName })}
        valueText={t(isPro(team, now) ? 'pro' : 'team.free')}
        onPress={isOwner ? openUpgrade : undefined}
      />
    </SettingsGroup>
  );
}
