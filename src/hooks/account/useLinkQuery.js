import { useOperationQuery } from '../data/useOperationQuery';

// A refetch after the link is redeemed would replace the result with "expired".
const FETCH_ONCE_PER_MOUNT = { staleTime: 'static', gcTime: 0 };

/** Looks a link up with the public `operation`, once for each visit to its page. */
export function useLinkQuery(operation, input) {
  return useOperationQuery(operation, input, FETCH_ONCE_PER_MOUNT);
}
