import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { canBeAssigned } from '../../../domain/access';
import { useNow } from '../../hooks/data/useNow';
import { useOperation } from '../../hooks/data/useOperation';
import { OperationSheet } from '../Settings/OperationSheet';
import { MemberRow } from '../Team/MemberRow';

const ROLE_ICONS = { editor: 'edit-3', viewer: 'eye' };

export function ProjectMemberRow({ project, member, canManage }) {
  const { t } = useTranslation('teams');
  const now = useNow();
  const roleMutation = useOperation('projects.changeRole');
  const [visibleSheet, setVisibleSheet] = useState(null);
  const input = { projectId: project.id, memberId: member.id };
  const nextRole = member.role === 'editor' ? 'viewer' : 'editor';

  const closeSheet = () => setVisibleSheet(null);
  const operationProps = { input, textValues: { name: member.displayName }, onClose: closeSheet };
  const actions = [
    {
      label: t('members.changeRole', { context: nextRole }),
      description: t(`roleHints.${nextRole}`),
      icon: ROLE_ICONS[nextRole],
      onPress: () => roleMutation.mutate({ ...input, role: nextRole }),
    },
    {
      label: t('members.transfer.label'),
      description: t('roleHints.owner'),
      icon: 'award',
      onPress: () => setVisibleSheet('transfer'),
    },
    {
      label: t('members.remove.label'),
      icon: 'user-x',
      isDestructive: true,
      onPress: () => setVisibleSheet('remove'),
    },
  ];

  return (
    <>
      <MemberRow
        member={member}
        isOverLimit={!canBeAssigned(project, member.id, now)}
        actions={canManage ? actions : []}
      />
      <OperationSheet
        isVisible={visibleSheet === 'transfer'}
        isDestructive={false}
        operation="projects.transferOwnership"
        textKey="teams:members.transfer"
        {...operationProps}
      />
      <OperationSheet
        isVisible={visibleSheet === 'remove'}
        operation="projects.removeMember"
        textKey="teams:members.remove"
        {...operationProps}
      />
    </>
  );
}
