import { useIsFocused, useRoute } from '@react-navigation/native';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useShortcuts } from '../../hooks/keyboard/useShortcuts';
import { useMatrixContext } from './MatrixContext';

/** Lets the down arrow enter the matrix. Once a row has the focus, rowKeys.js takes over. */
export function MatrixShortcuts() {
  const { registry } = useMatrixContext();
  const isFocused = useIsFocused();
  // With a task open beside the matrix, the key scrolls that pane instead.
  const hasTaskPane = Boolean(useRoute().params?.task);

  function focusFirstTask() {
    const firstTask = QUADRANTS.map((quadrant) => registry.getTasks(quadrant)[0]).find(Boolean);
    if (firstTask) registry.requestFocus(firstTask.id);
  }

  useShortcuts(isFocused && !hasTaskPane ? [{ key: 'ArrowDown', run: focusFirstTask }] : []);
  return null;
}
