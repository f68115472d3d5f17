import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useLayout } from '../../hooks/useLayout';
import { hideToast } from '../../services/toast';
import { ThemeContext, useTheme } from '../../theme/ThemeContext';
import { THEMES } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { PinnedContent } from './PinnedContent';
import { Text } from './Text';

// The tab bar with the floating button above it.
const TAB_BAR_CLEARANCE = 146;
const TONE_ICONS = { danger: 'alert-circle', success: 'check-circle' };

function ToastMessage({ message, actionLabel, onAction, tone }) {
  const inverseTheme = useTheme().isDark ? THEMES.light : THEMES.midnight;

  function handleAction() {
    hideToast();
    onAction();
  }

  return (
    <ThemeContext value={inverseTheme}>
      <View
        role="alert"
        style={[
          styles.toast,
          inverseTheme.shadows.raised,
          { backgroundColor: inverseTheme.colors.card },
        ]}>
        {TONE_ICONS[tone] && <Icon name={TONE_ICONS[tone]} size={18} color={tone} />}
        <PinnedContent>
          <Text variant="row" style={styles.message}>
            {message}
          </Text>
          {onAction && <Button variant="link" label={actionLabel} onPress={handleAction} />}
        </PinnedContent>
      </View>
    </ThemeContext>
  );
}

const TOAST_CONFIG = {
  message: ({ isVisible, props }) => (isVisible ? <ToastMessage {...props} /> : null),
};

export function ToastHost({ position = 'bottom' }) {
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  return (
    <Toast
      config={TOAST_CONFIG}
      // The default type renders an invisible button before the first toast, which takes the focus.
      type="message"
      position={position}
      topOffset={insets.top + spacing.gutter}
      bottomOffset={insets.bottom + (isWide ? spacing.xl : TAB_BAR_CLEARANCE)}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    minHeight: 48,
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.task,
  },
  message: { flexShrink: 1, paddingVertical: spacing.lg },
});
