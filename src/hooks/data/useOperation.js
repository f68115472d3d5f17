import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';

import { navigationRef } from '../../services/navigationRef';
import { showOperationError } from './showOperationError';
import { useCallOperation } from './useCallOperation';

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
      showOperationError(error, () => mutation.mutate(input, lastCallbacks.current));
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
