import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { SettingsGroup } from '../ui/SettingsGroup';
import { Text } from '../ui/Text';

/** Numbered instructions. Each of `steps` is `{ text, content? }`. */
export function SetupSteps({ title, footer, steps }) {
  const { colors } = useTheme();
  return (
    <SettingsGroup title={title} footer={footer}>
      <View role="list" style={styles.list}>
        {steps.map(({ text, content }, index) => (
          <View key={text} role="listitem" style={styles.step}>
            <View style={[styles.number, { backgroundColor: colors.soft }]}>
              <Text variant="meta" weight="bold" color="link">
                {index + 1}
              </Text>
            </View>
            <View style={styles.body}>
              <Text>{text}</Text>
              {content}
            </View>
          </View>
        ))}
      </View>
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.gutter, padding: 14 },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  number: {
    minWidth: 24,
    minHeight: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  body: { flex: 1, gap: spacing.md, paddingTop: 2 },
});
