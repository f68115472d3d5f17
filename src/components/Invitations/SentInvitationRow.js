import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isInvitationOpen } from '../../../domain/teams/invitations';
import { useNow } from '../../hooks/data/useNow';
import { useOperation } from '../../hooks/data/useOperation';
import { useSendInvitations } from '../../hooks/teams/useSendInvitations';
import { ActionMenu } from '../ui/ActionMenu';
import { SettingsRow } from '../ui/SettingsRow';

export function SentInvitationRow({ invitation }) {
  const { t } = useTranslation('teams');
  const { projectId, email, role } = invitation;
  const now = useNow();
  const resendMutation = useSendInvitations();
  const revokeMutation = useOperation('invitations.revoke');
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const actions = [
    {
      label: t('sent.resend'),
      icon: 'send',
      onPress: () => resendMutation.mutate({ projectId, emails: [email], role }),
    },
    {
      label: t('sent.revoke'),
      icon: 'x-circle',
      isDestructive: true,
      onPress: () => revokeMutation.mutate({ projectId, email }),
    },
  ];

  return (
    <>
      <SettingsRow
        icon="mail"
        label={email}
        description={t(isInvitationOpen(invitation, now) ? 'sent.open' : 'sent.expired', {
          context: role,
        })}
        disabled={resendMutation.isPending || revokeMutation.isPending}
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionMenu
        isVisible={isMenuVisible}
        onClose={() => setIsMenuVisible(false)}
        title={email}
        actions={actions}
      />
    </>
  );
}
