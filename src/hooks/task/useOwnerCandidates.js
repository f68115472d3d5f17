import { useCallback } from 'react';

import { canBeAssigned } from '../../../domain/access';
import { compareByDisplayName } from '../../../domain/compareByName';
import { isOpen } from '../../../domain/tasks/states';
import { useAccount } from '../data/useAccount';
import { useCounts } from '../data/useCounts';
import { useEngine } from '../data/useEngine';
import { useNow } from '../data/useNow';

/** The project's members, the user first, each with their open quadrant 1 tasks across projects. */
export function useOwnerCandidates(project) {
  const { userId } = useAccount();
  const engine = useEngine();
  const now = useNow();
  const getUrgentOwnerId = useCallback(
    (task) => {
      const isUrgent = task.quadrant === 1 && isOpen(task);
      return isUrgent && !engine.getRow('project', task.projectId)?.archived ? task.ownerId : null;
    },
    [engine]
  );
  const urgentCounts = useCounts('task', getUrgentOwnerId);

  return Object.entries(project.members)
    .map(([id, { displayName, role }]) => ({
      id,
      displayName,
      role,
      isSelf: id === userId,
      isAssignable: canBeAssigned(project, id, now),
      urgentCount: urgentCounts[id] ?? 0,
    }))
    .sort(
      (a, b) => b.isSelf - a.isSelf || b.isAssignable - a.isAssignable || compareByDisplayName(a, b)
    );
}
