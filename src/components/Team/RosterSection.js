import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listReadOnlyMemberIds } from '../../../domain/plans';
import { listMembersByRole } from '../../../domain/teams/membership';
import { useNow } from '../../hooks/data/useNow';
import { OperationSheet } from '../Settings/OperationSheet';
import { SettingsGroup } from '../ui/SettingsGroup';
import { MemberRow } from './MemberRow';

function RosterRow({ teamId, member, isOverLimit, canRemove }) {
  const { t } = useTranslation('teams');
  const [isConfirming, setIsConfirming] = useState(false);
  const removeAction = {
    label: t('team.remove.label'),
    icon: 'user-x',
    isDestructive: true,
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <MemberRow
        member={member}
        isOverLimit={isOverLimit}
        actions={canRemove ? [removeAction] : []}
      />
      <OperationSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        operation="teams.removeMember"
        input={{ teamId, memberId: member.id }}
        textKey="teams:team.remove"
        textValues={{ name: member.displayName }}
      />
    </>
  );
}

export function RosterSection({ team, isOwner }) {
  const { t } = useTranslation('teams');
  const overLimitIds = listReadOnlyMemberIds(team, useNow());
  return (
    <SettingsGroup title={t('members.title')} footer={t('team.rosterHint')}>
      {listMembersByRole(team).map((member) => (
        <RosterRow
          key={member.id}
          teamId={team.id}
          member={member}
          isOverLimit={overLimitIds.includes(member.id)}
          canRemove={isOwner && member.id !== team.ownerId}
        />
      ))}
    </SettingsGroup>
  );
}
