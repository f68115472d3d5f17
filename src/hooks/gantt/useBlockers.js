import { useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { isActiveLink } from '../../../domain/gantt/dependencies';
import { useEngine } from '../data/useEngine';

/** The tasks that `task` waits on, finished ones included. They are read by id, with no scan. */
export function useBlockers(task) {
  const { view } = useEngine();
  const getBlockers = useShallow(() =>
    task.blockedBy.map((id) => view.getRow('task', id)).filter((row) => isActiveLink(task, row))
  );
  return useSyncExternalStore(view.subscribe, getBlockers);
}
