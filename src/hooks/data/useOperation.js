import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { describeError } from '../../locales/describeError';
import { i18n } from '../../locales/i18n';
import { navigationRef } from '../../services/navigationRef';
import { showToast } from '../../services/toast';
import { useCallOperation } from './useCallOperation';

const UPGRADE_FEATURES_BY_REASON = {
  pro_required: undefined,
  over_member_limit: 'members',
  member_limit: 'members',
  storage_full: 'storage',
};

function getToastAction({ reason }, retry) {
  if (reason === 'network') return { actionLabel: i18n.t('common:retry'), onAction: retry };
  if (!(reason in UPGRADE_FEATURES_BY_REASON)) return {};
  const params = { feature: UPGRADE_FEATURES_BY_REASON[reason] };
  return {
    actionLabel: i18n.t('common:upgrade'),
    onAction: () => navigationRef.navigate('Upgrade', params),
  };
}

/**
 * A react-query mutation that calls a server operation. A failure shows as a toast, unless its
 * reason is in `inlineReasons`: the caller then shows `error` itself.
 */
export function useOperation(name, { inlineReasons = [], ...options } = {}) {
  const callOperation = useCallOperation();
  // Retry repeats the last call together with its own callbacks.
  const lastCallbacks = useRef(undefined);

  const mutation = useMutation({
    ...options,
    mutationFn: (input) => callOperation(name, input),
    onError(error, input) {
      options.onError?.(error, input);
      if (inlineReasons.includes(error.reason)) return;
      const action = getToastAction(error, () => mutation.mutate(input, lastCallbacks.current));
      showToast({ message: describeError(error), tone: 'danger', ...action });
      if (error.reason === 'no_access') navigationRef.navigate('Home');
    },
  });

  const { mutate: startMutation } = mutation;
  const mutate = useCallback(
    (input, callbacks) => {
      lastCallbacks.current = callbacks;
      startMutation(input, callbacks);
    },
    [startMutation]
  );
  return { ...mutation, mutate };
}
