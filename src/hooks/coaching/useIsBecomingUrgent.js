import { isBecomingUrgent } from '../../../domain/coaching/urgency';
import { useAccount } from '../data/useAccount';
import { useNow } from '../data/useNow';

/** Always false for a client, because the mark is advice for the team. */
export function useIsBecomingUrgent(task) {
  const { isClient } = useAccount();
  const now = useNow();
  return !isClient && isBecomingUrgent(task, now);
}
