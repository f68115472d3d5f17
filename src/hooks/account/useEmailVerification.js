import { useTranslation } from 'react-i18next';

import { showToast } from '../../services/toast';
import { useAccount } from '../data/useAccount';
import { useOperation } from '../data/useOperation';
import { useOperationQuery } from '../data/useOperationQuery';

/** `isVerified` is undefined until the server has answered. */
export function useEmailVerification() {
  const { t } = useTranslation('account');
  const { email } = useAccount();
  const { data } = useOperationQuery('auth.getVerification', {});
  const request = useOperation('auth.sendVerification', {
    onSuccess: () => showToast({ message: t('linkSent', { email }), tone: 'success' }),
  });
  return {
    email,
    isVerified: data?.isVerified,
    isSending: request.isPending,
    sendLink: () => request.mutate({}),
  };
}
