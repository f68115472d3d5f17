import { useEffect, useRef, useState } from 'react';

import { captureFocus, hasKeyboardFocus } from '../../services/focus';
import { useShortcuts } from './useShortcuts';

/**
 * Returns a ref for the element that takes the focus when a pane is opened by keyboard.
 * Escape calls `onClose`, and closing returns the focus to the opener.
 */
export function usePaneKeyboard(onClose) {
  const focusTargetRef = useRef(null);
  const [restoreFocus] = useState(captureFocus);

  useEffect(() => {
    if (hasKeyboardFocus()) focusTargetRef.current.focus();
    return restoreFocus;
  }, [restoreFocus]);
  useShortcuts([{ key: 'Escape', run: onClose }]);

  return focusTargetRef;
}
