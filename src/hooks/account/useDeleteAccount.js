import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../locales/describeError';
import { showToast } from '../../services/toast';
import { useAccount } from '../data/useAccount';
import { useCallOperation } from '../data/useCallOperation';
import { useEngine } from '../data/useEngine';
import { useSession } from '../data/useSession';

const isSignInTooOld = (error) => error.reason === 'recent_sign_in_required';

/** Asks for the password only after the server has found the session too old. */
export function useDeleteAccount(successorIds) {
  const { t } = useTranslation('account');
  const { email } = useAccount();
  const session = useSession();
  const engine = useEngine();
  const callOperation = useCallOperation();
  const [needsPassword, setNeedsPassword] = useState(false);
  const [password, setPassword] = useState('');

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (needsPassword) await session.signIn({ email, password });
      await callOperation('account.delete', { successorIds });
      // The session can expire before the reply arrives, and an expired session keeps its copy.
      await engine.erase();
      await session.signOut();
    },
    onSuccess: () => showToast({ message: t('deletion.done') }),
    onError(failure) {
      if (isSignInTooOld(failure)) setNeedsPassword(true);
    },
  });

  return {
    deleteAccount: () => mutate(),
    isPending,
    errorMessage: error && !isSignInTooOld(error) ? describeError(error) : null,
    needsPassword,
    password,
    setPassword,
  };
}
