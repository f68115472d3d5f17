import { useTranslation } from 'react-i18next';

import { listMembersByRole } from '../../../domain/teams/membership';
import { useSentInvitations } from '../../hooks/teams/useSentInvitations';
import { InviteRow } from '../Invitations/InviteRow';
import { SentInvitationRow } from '../Invitations/SentInvitationRow';
import { RetryRow } from '../Settings/RetryRow';
import { SettingsGroup } from '../ui/SettingsGroup';
import { ProjectMemberRow } from './ProjectMemberRow';

export function MembersSection({ project, isOwner }) {
  const { t } = useTranslation('teams');
  const { invitations, error, retry } = useSentInvitations(project, isOwner);
  return (
    <SettingsGroup title={t('members.title')} footer={!isOwner && t('members.ownerOnly')}>
      {isOwner && <InviteRow project={project} />}
      {listMembersByRole(project).map((member) => (
        <ProjectMemberRow
          key={member.id}
          project={project}
          member={member}
          canManage={isOwner && member.id !== project.ownerId}
        />
      ))}
      {invitations.map((invitation) => (
        <SentInvitationRow key={invitation.id} invitation={invitation} />
      ))}
      {error && <RetryRow label={t('members.invitationsFailed')} onRetry={retry} />}
    </SettingsGroup>
  );
}
