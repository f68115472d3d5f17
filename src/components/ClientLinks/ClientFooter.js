import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

export function ClientFooter() {
  const { t } = useTranslation('clients');
  return (
    <View style={styles.footer}>
      <Logo size={16} />
      <Text variant="meta" color="muted" maxFontSizeMultiplier={1.2} style={styles.text}>
        {t('footer')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  text: { flexShrink: 1 },
});
