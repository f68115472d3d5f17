import { useMemo } from 'react';

import { compareByDeadline } from '../../../domain/filters/sorts';
import { createDueSoonFilter, createTodayClassifier } from '../../../domain/home/dueSoon';
import { isOpen } from '../../../domain/tasks/states';
import { useAccount } from '../data/useAccount';
import { useCounts } from '../data/useCounts';
import { useNow } from '../data/useNow';
import { useProfile } from '../data/useProfile';
import { useProjects } from '../data/useProjects';
import { useRows } from '../data/useRows';
import { useToday } from '../useToday';

function useHomeContext() {
  const { userId } = useAccount();
  const { timezone: timeZone } = useProfile();
  const today = useToday();
  const projects = useProjects();
  return useMemo(
    () => ({ userId, timeZone, today, projectIds: new Set(projects.map(({ id }) => id)) }),
    [userId, timeZone, today, projects]
  );
}

export function useDueSoonTasks() {
  const context = useHomeContext();
  const filter = useMemo(() => createDueSoonFilter(context), [context]);
  return useRows('task', filter, compareByDeadline);
}

export function useTodayCounts() {
  const context = useHomeContext();
  const now = useNow();
  const classifyTask = useMemo(() => createTodayClassifier(context, now), [context, now]);
  const { due = 0, overdue = 0, done = 0 } = useCounts('task', classifyTask);
  return { remainingCount: due + overdue, overdueCount: overdue, doneCount: done };
}

const toCellKey = (projectId, quadrant) => `${projectId}/${quadrant}`;
const getOpenCellKey = (task) => (isOpen(task) ? toCellKey(task.projectId, task.quadrant) : null);

/** Returns `getOpenCount(projectId, quadrant)`. */
export function useOpenCounts() {
  const counts = useCounts('task', getOpenCellKey);
  return (projectId, quadrant) => counts[toCellKey(projectId, quadrant)] ?? 0;
}
