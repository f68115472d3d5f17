import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { recoverFocus } from '../services/focus.web';
import { waitForPaint } from '../services/waitForPaint';

// By default a covered screen gets `display: none`. Its lists then measure each row as 0 high,
// render every row and lose their scroll position. This presentation keeps it laid out.
export const STACK_OPTIONS = { headerShown: false, presentation: 'transparentModal' };

// Each tab change is an entry in the browser's history.
export const TAB_BACK_BEHAVIOR = 'fullHistory';

/** Returns the props of a view that takes over the keyboard focus from the screen that it replaces. */
function useFocusRecovery(isFocused) {
  const sceneRef = useRef(null);
  const lastFocusedRef = useRef(null);

  useEffect(() => {
    if (!isFocused) return;
    // Moving the focus forces a layout, which would delay the screen's first frame.
    waitForPaint().then(() => {
      if (sceneRef.current) recoverFocus(sceneRef.current, lastFocusedRef.current);
    });
  }, [isFocused]);

  function recordFocus({ target }) {
    lastFocusedRef.current = target;
  }

  return { ref: sceneRef, onFocus: recordFocus };
}

/**
 * Hides an inactive screen from view and from the keyboard, without changing its layout.
 * With `isLazy`, the screen mounts when it first has the focus.
 */
export function Scene({ isLazy, children }) {
  const isFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(!isLazy);
  const focusProps = useFocusRecovery(isFocused);
  if (isFocused && !isMounted) setIsMounted(true);
  return (
    <View {...focusProps} style={[styles.scene, !isFocused && styles.hidden]}>
      {isMounted && children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
