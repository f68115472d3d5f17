import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';
import { useOperation } from '../data/useOperation';

/** The mutation that sends or resends invitations, and reports the outcome in a toast. */
export function useSendInvitations(options) {
  const { t } = useTranslation('teams');

  function reportOutcome({ sentEmails, failedEmails }) {
    if (failedEmails.length > 0) {
      showToast({
        message: t('invite.failed', { emails: failedEmails.join(', ') }),
        tone: 'danger',
      });
    } else if (sentEmails.length > 0) {
      showToast({ message: t('invite.sent', { count: sentEmails.length }), tone: 'success' });
    } else {
      showToast({ message: t('invite.alreadyMembers') });
    }
  }

  return useOperation('invitations.send', {
    ...options,
    onSuccess(result) {
      options?.onSuccess?.();
      reportOutcome(result);
    },
  });
}
