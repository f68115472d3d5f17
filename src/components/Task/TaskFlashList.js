import { FlashList } from '@shopify/flash-list';
import { Platform, StyleSheet } from 'react-native';

import { FLOATING_BUTTON_CLEARANCE, spacing } from '../../theme/tokens';

// With scroll anchoring on, a row that enters at the top would be out of view.
const NO_SCROLL_ANCHORING = { disabled: true };
const getTaskId = (task) => task.id;

export function TaskFlashList(listProps) {
  return (
    <FlashList
      keyExtractor={getTaskId}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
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
