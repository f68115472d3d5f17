import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';
import { useOperation } from '../data/useOperation';
import { RECEIVED_INVITATIONS_OPERATION } from './useReceivedInvitations';

/** `proof` is `{ token }` from the mailed link, or `{ projectId }` for a verified address. */
export function useAnswerInvitation(proof, { projectName, onAnswered }) {
  const { t } = useTranslation('teams');
  const queryClient = useQueryClient();

  const buildOptions = (messageKey) => ({
    onSuccess() {
      showToast({ message: t(messageKey, { projectName }) });
      onAnswered?.();
    },
    onSettled: () => queryClient.invalidateQueries({ queryKey: [RECEIVED_INVITATIONS_OPERATION] }),
  });
  const declineOperation = proof.token ? 'invitations.declineLink' : 'invitations.decline';
  const acceptMutation = useOperation('invitations.accept', buildOptions('received.accepted'));
  const declineMutation = useOperation(declineOperation, buildOptions('received.declined'));

  return {
    acceptInvitation: () => acceptMutation.mutate(proof),
    declineInvitation: () => declineMutation.mutate(proof),
    isAccepting: acceptMutation.isPending,
    isDeclining: declineMutation.isPending,
    error: acceptMutation.error ?? declineMutation.error,
  };
}
