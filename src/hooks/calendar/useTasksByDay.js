import { useMemo } from 'react';

import { createDayGrouper } from '../../../domain/calendar/calendarDays';
import { createDueRangeFilter } from '../../../domain/filters/dueRange';
import { compareByDeadline } from '../../../domain/filters/sorts';
import { useProfile } from '../data/useProfile';
import { useFilteredTasks } from '../filters/useFilteredTasks';

/** Returns a Map from each day of `weeks` to the tasks that pass `filter` and are due on it. */
export function useTasksByDay(weeks, filter, projectId) {
  const { timezone } = useProfile();
  const days = useMemo(() => weeks.flat(), [weeks]);
  const isShown = useMemo(() => {
    const isDueInRange = createDueRangeFilter({ from: days[0], to: days.at(-1) }, timezone);
    return (task) => isDueInRange(task) && (!filter || filter(task));
  }, [days, filter, timezone]);
  const groupByDay = useMemo(() => createDayGrouper(days, timezone), [days, timezone]);
  const projectIds = useMemo(() => (projectId ? [projectId] : []), [projectId]);
  const tasks = useFilteredTasks(isShown, compareByDeadline, projectIds);
  return useMemo(() => groupByDay(tasks), [groupByDay, tasks]);
}
