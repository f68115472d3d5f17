import { useEffect } from 'react';

import { useOperation } from '../data/useOperation';
import { useSession } from '../data/useSession';
import { useCloseLink } from './useCloseLink';

/**
 * Redeems a link with `operation`, signs in with the result and goes to Home.
 * With `wasSecured` it stays, so that the screen can explain what was revoked.
 */
export function useLinkSignIn(operation) {
  const { signInWithToken } = useSession();
  const closeLink = useCloseLink();
  const { mutate, data, error, isPending, isSuccess } = useOperation(operation, {
    inlineReasons: ['link_expired'],
    onSuccess: ({ customToken }) => signInWithToken(customToken),
  });
  const wasSecured = isSuccess && data.wasSecured;

  useEffect(() => {
    if (isSuccess && !wasSecured) closeLink();
  }, [isSuccess, wasSecured, closeLink]);

  return { redeemLink: mutate, isPending, error, wasSecured };
}
