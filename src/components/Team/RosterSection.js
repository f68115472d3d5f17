import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getProjectPlanFields, isPro } from '../../../domain/plans';
import { listMembersByRole } from '../../../domain/teams/membership';
import { useNow } from '../../hooks/data/useNow';
import { OperationSheet } from '../Settings/OperationSheet';
import { IconButton } from '../ui/IconButton';
import { SettingsGroup } from '../ui/SettingsGroup';
import { MemberRow } from './MemberRow';

function RemoveMemberButton({ teamId, member }) {
  const { t } = useTranslation('teams');
  const [isConfirming, setIsConfirming] = useState(false);
  const textValues = { name: member.displayName };
  return (
    <>
      <IconButton
        icon="user-x"
        color="muted"
        label={t('removeNamed', textValues)}
        onPress={() => setIsConfirming(true)}
      />
      <OperationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        operation="teams.removeMember"
        input={{ teamId, memberId: member.id }}
        textKey="teams:team.remove"
        textValues={textValues}
      />
    </>
  );
}

export function RosterSection({ team, isOwner }) {
  const { t } = useTranslation('teams');
  const overLimitIds = isPro(team, useNow()) ? [] : getProjectPlanFields(team).overLimitIds;
  return (
    <SettingsGroup title={t('members.title')} footer={t('team.rosterHint')}>
      {listMembersByRole(team).map((member) => (
        <MemberRow
          key={member.id}
          member={member}
          isOverLimit={overLimitIds.includes(member.id)}
          trailing={
            isOwner &&
            member.id !== team.ownerId && <RemoveMemberButton teamId={team.id} member={member} />
          }
        />
      ))}
    </SettingsGroup>
  );
}
