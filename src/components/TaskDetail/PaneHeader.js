import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';

export function PaneHeader({ actions, onClose, children }) {
  const { t } = useTranslation('task');
  return (
    <View style={styles.header}>
      <View style={styles.content}>{children}</View>
      {actions}
      <IconButton icon="x" label={t('closeTask')} onPress={() => onClose()} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  content: { flex: 1 },
});
