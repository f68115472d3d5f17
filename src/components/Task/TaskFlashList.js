import { Platform, StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, spacing } from '../../theme/tokens';
import { VirtualList } from '../ui/VirtualList';

export function TaskFlashList(listProps) {
  return (
    <VirtualList
      keyboardShouldPersistTaps="handled"
      // react-native-web also blurs the input on scrolls that the user did not make.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
