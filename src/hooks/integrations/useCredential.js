import { useQueryClient } from '@tanstack/react-query';

import { useOperation } from '../data/useOperation';
import { useOperationQuery } from '../data/useOperationQuery';

/** The secret address or token of one integration. `credential` is null while it is off. */
export function useCredential(kind, projectId = null) {
  const target = { kind, projectId };
  const queryClient = useQueryClient();
  const query = useOperationQuery('integrations.get', target);
  const onSuccess = (result) => queryClient.setQueryData(['integrations.get', target], result);
  const enabling = useOperation('integrations.enable', { onSuccess });
  const disabling = useOperation('integrations.disable', { onSuccess });
  const rotation = useOperation('integrations.rotate', { onSuccess });

  return {
    credential: query.data?.credential,
    isLoading: query.isPending,
    error: query.data ? null : query.error,
    retry: () => query.refetch(),
    isUpdating: enabling.isPending || disabling.isPending || rotation.isPending,
    enable: () => enabling.mutate(target),
    disable: () => disabling.mutate(target),
    rotate: () => rotation.mutate(target),
  };
}
