import { isBecomingUrgent } from '../../../domain/coaching/urgency';
import { useAccount } from '../data/useAccount';
import { useNow } from '../data/useNow';
import { useRow } from '../data/useRow';

/** The mark is advice for a team at work, so clients and archived projects do not get it. */
export function useIsBecomingUrgent(task) {
  const { isClient } = useAccount();
  const project = useRow('project', task.projectId);
  const now = useNow();
  return !isClient && !project?.archived && isBecomingUrgent(task, now);
}
