import { useMemo } from 'react';

import { isTaskInFigure } from '../../../domain/reports/metrics';
import { isLive } from '../../../domain/tasks/states';
import { useRows } from '../data/useRows';

const compareByQuadrant = (a, b) =>
  a.quadrant - b.quadrant || b.createdAt - a.createdAt || (a.id < b.id ? -1 : 1);

/** The tasks behind `figure`, selected from the device's copy with the predicate the server uses. */
export function useFigureTasks(figure) {
  const isIncluded = useMemo(() => {
    const { projects, period, now } = figure;
    const contexts = new Map(projects.map((project) => [project.id, { period, now, project }]));
    return (task) =>
      isLive(task) &&
      contexts.has(task.projectId) &&
      isTaskInFigure(task, figure, contexts.get(task.projectId));
  }, [figure]);
  return useRows('task', isIncluded, compareByQuadrant);
}
