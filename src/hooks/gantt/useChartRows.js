import { useCallback, useMemo } from 'react';

import { buildChartRows, compareByQuadrantAndStart } from '../../../domain/gantt/chartRows';
import { hasDates } from '../../../domain/gantt/spans';
import { useCounts } from '../data/useCounts';
import { useRows } from '../data/useRows';

export function useChartRows(filter) {
  const isCharted = useCallback((task) => hasDates(task) && filter(task), [filter]);
  const getCountKey = useCallback((task) => !hasDates(task) && filter(task) && 'undated', [filter]);
  const tasks = useRows('task', isCharted, compareByQuadrantAndStart);
  const { undated: undatedCount = 0 } = useCounts('task', getCountKey);
  const { rows, links } = useMemo(() => buildChartRows(tasks), [tasks]);
  return { rows, links, undatedCount };
}
