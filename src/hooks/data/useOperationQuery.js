import { useQuery } from '@tanstack/react-query';

import { useCallOperation } from './useCallOperation';

/** A react-query query on a server operation, under the key `[name, input]`. */
export function useOperationQuery(name, input, options) {
  const callOperation = useCallOperation();
  return useQuery({
    ...options,
    queryKey: [name, input],
    queryFn: () => callOperation(name, input),
  });
}
