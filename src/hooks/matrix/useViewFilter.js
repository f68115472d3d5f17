import { useCallback } from 'react';

import { isLive } from '../../../domain/tasks/states';
import { useMatrixStore } from '../../store/matrixStore';
import { useTaskFilter } from '../filters/useTaskFilter';

/** Narrows the tasks that pass `isInView` (stable) by "Show completed" and the filter panel. */
export function useViewFilter(isInView, isLoading) {
  const { query, setQuery, filter: matchesQuery, activeCount } = useTaskFilter();
  const includesDone =
    useMatrixStore((state) => state.showsCompleted) || query.statuses.includes('done');

  const filter = useCallback(
    (task) =>
      isInView(task) &&
      isLive(task) &&
      (includesDone || task.status !== 'done') &&
      matchesQuery(task),
    [includesDone, isInView, matchesQuery]
  );

  const loadedEmptyReason = activeCount > 0 ? 'filtered' : 'noTasks';
  const emptyReason = isLoading ? 'loading' : loadedEmptyReason;
  return { filter, emptyReason, filterProps: { query, onChange: setQuery } };
}
