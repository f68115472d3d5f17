import { useMemo } from 'react';

import { compareTexts } from '../../../domain/compareByName';
import { isLive } from '../../../domain/tasks/states';
import { useEngine } from '../data/useEngine';

/** The project's tags, sorted. Read once, so that a tag stays listed after its last use is removed. */
export function useProjectTags(projectId) {
  const engine = useEngine();
  return useMemo(() => {
    const tasks = engine
      .getRows('task')
      .filter((task) => (!projectId || task.projectId === projectId) && isLive(task));
    return [...new Set(tasks.flatMap((task) => task.tags))].sort(compareTexts);
  }, [engine, projectId]);
}
