import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePaneKeyboard } from '../../hooks/keyboard/usePaneKeyboard';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';

export function PaneHeader({ actions, onClose, children }) {
  const { t } = useTranslation('task');
  const focusTargetRef = usePaneKeyboard(onClose);
  return (
    <View style={styles.header}>
      <View ref={focusTargetRef} tabIndex={-1} style={styles.content}>
        {children}
      </View>
      {actions}
      <IconButton icon="x" label={t('closeTask')} onPress={() => onClose()} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xl,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  // Only the starting point for Tab, not a control, so it has no focus ring.
  content: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
