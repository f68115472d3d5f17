import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme/ThemeContext';
import { CONTENT_MAX_WIDTH, FLOATING_BUTTON_CLEARANCE, spacing } from '../../theme/tokens';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from './keyboard';
import { PinnedContent } from './PinnedContent';

const KEYBOARD_CLEARANCE = 96;

/** True where a tab bar below the screen already covers the bottom safe area. */
export const HasTabBarContext = createContext(false);

export function Screen({
  header,
  footer,
  overlay,
  isScrollable = false,
  maxWidth = CONTENT_MAX_WIDTH,
  contentStyle,
  children,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(HasTabBarContext);
  // Also true for a hidden footer: a view that is disabled with the keyboard open keeps its padding.
  const hasFooterSlot = footer !== undefined;
  const columnStyle = [styles.column, { maxWidth }];
  const frameStyle = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      <KeyboardAvoidingView behavior="padding" enabled={hasFooterSlot} style={styles.fill}>
        {header && <View style={columnStyle}>{header}</View>}
        <View style={styles.fill}>
          {isScrollable ? (
            <KeyboardAwareScrollView
              bottomOffset={KEYBOARD_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                columnStyle,
                styles.scrollContent,
                overlay && styles.overlayClearance,
                contentStyle,
              ]}>
              {children}
            </KeyboardAwareScrollView>
          ) : (
            <View style={[styles.fill, columnStyle, contentStyle]}>{children}</View>
          )}
          {overlay}
        </View>
        {footer && (
          <View style={columnStyle}>
            <PinnedContent>{footer}</PinnedContent>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  overlayClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
