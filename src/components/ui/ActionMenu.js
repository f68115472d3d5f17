import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

/** Lists `actions`. The chosen one runs after the menu has closed, so it may present a modal. */
export function ActionMenu({ actions, onClose, ...sheetProps }) {
  const pendingAction = useRef(null);

  const runPendingAction = useCallback(() => {
    const action = pendingAction.current;
    pendingAction.current = null;
    action?.();
  }, []);

  // A parent may close the menu by unmounting it.
  useEffect(() => runPendingAction, [runPendingAction]);

  function chooseAction(action) {
    pendingAction.current = action;
    onClose();
  }

  return (
    <Sheet onClose={onClose} onHidden={runPendingAction} {...sheetProps}>
      <View style={styles.list}>
        {actions.filter(Boolean).map(({ onPress, ...rowProps }, index) => (
          <MenuRow key={index} onPress={() => chooseAction(onPress)} {...rowProps} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
});
