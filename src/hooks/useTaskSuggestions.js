import { useMemo } from 'react';

import { splitSearchTerms } from '../../domain/search/foldText';
import { createTaskSearch } from '../../domain/search/searchTasks';
import { compareByPosition } from '../../domain/tasks/positions';
import { useRows } from './data/useRows';

/** The first `maxCount` tasks that pass `filter` (stable) and match the typed `text`. */
export function useTaskSuggestions(text, filter, maxCount) {
  const tasks = useRows('task', filter, compareByPosition);
  const searchTasks = useMemo(() => createTaskSearch(tasks, new Map()), [tasks]);
  return useMemo(
    () => searchTasks(splitSearchTerms(text)).slice(0, maxCount),
    [maxCount, searchTasks, text]
  );
}
