import { useEffect } from 'react';

import { useGoBack } from '../hooks/useGoBack';
import { openQuickAdd } from '../store/quickAddStore';

/** The target of the launcher's "New task" shortcut: opens quick add over the screen beneath. */
export function NewTaskScreen() {
  const goBack = useGoBack();

  useEffect(() => {
    goBack();
    openQuickAdd();
  }, [goBack]);

  return null;
}
