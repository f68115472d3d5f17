import { useCallback } from 'react';

import { useLayout } from '../../hooks/useLayout';
import { OpenTaskContext } from '../../hooks/useOpenTask';

/** Makes `useOpenTask` stay inside the client's stack. Its props are those of `screenLayout`. */
export function ClientOpenTaskProvider({ route, navigation, children }) {
  const usesPane = useLayout().hasDetailPane && route.name === 'ClientProject';
  const openTask = useCallback(
    (taskId) => {
      if (usesPane) navigation.setParams({ task: taskId });
      else navigation.push('ClientTask', { taskId });
    },
    [usesPane, navigation]
  );
  return <OpenTaskContext value={openTask}>{children}</OpenTaskContext>;
}
