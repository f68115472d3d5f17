import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useTheme } from '../../theme/ThemeContext';
import { spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { PinnedContent } from '../ui/PinnedContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function SyncIndicator({ style }) {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const summary = useSyncSummary();
  if (!summary) return null;

  const { ink, tint } = tones[summary.tone];
  const stripStyle = [styles.strip, { backgroundColor: tint }, style];
  const content = (
    <PinnedContent>
      <Icon name={summary.icon} size={14} color={ink} />
      <Text variant="meta" weight="semibold" color={ink} style={styles.text}>
        {summary.text}
      </Text>
    </PinnedContent>
  );

  if (!summary.hasDetails) {
    return (
      <View role="status" aria-live="polite" testID="sync-indicator" style={stripStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      testID="sync-indicator"
      onPress={() => navigation.navigate('UnsentEdits')}
      style={[stripStyle, styles.button]}>
      {content}
      <Icon name="chevron-right" size={14} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: { minHeight: TOUCH_TARGET },
  text: { flexShrink: 1 },
});
