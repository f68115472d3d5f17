import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDocumentTitle } from '../../hooks/useDocumentTitle';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Gradient } from '../ui/Gradient';
import { KeyboardAwareScrollView } from '../ui/keyboard';
import { Logo } from '../ui/Logo';
import { Text } from '../ui/Text';

// Keeps the submit button under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 120;

/** The brand above a panel, for the screens that are shown before sign-in. */
export function AuthLayout({ title, children }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  useDocumentTitle(title);

  return (
    <Gradient start={{ x: 0.2, y: 0 }} end={{ x: 0.7, y: isWide ? 1 : 0.62 }} style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={{ marginTop: insets.top }}
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}>
        <View style={[styles.brand, !isWide && styles.content]}>
          <Logo size={78} />
          <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.2} style={styles.name}>
            {t('appName')}
          </Text>
          <Text variant="bodyLarge" color="onPrimary" align="center" maxFontSizeMultiplier={1.2}>
            {t('tagline')}
          </Text>
        </View>
        <View
          style={[
            styles.panel,
            isWide ? styles.widePanel : { paddingBottom: insets.bottom + spacing.gutter },
            { backgroundColor: colors.card },
          ]}>
          <Text variant="title">{title}</Text>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  wideContent: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xxl },
  brand: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
  name: { marginTop: spacing.xs, fontSize: 42, lineHeight: 52, letterSpacing: -1 },
  panel: {
    gap: spacing.lg,
    padding: spacing.xl,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
  },
  widePanel: { width: 440, borderRadius: radius.panel },
});
