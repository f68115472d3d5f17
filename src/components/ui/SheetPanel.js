import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { captureFocus } from '../../services/focus';
import { presentActiveToast } from '../../services/toast';
import { useTheme } from '../../theme/ThemeContext';
import { motion, radius, spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import { PinnedContent } from './PinnedContent';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

const ENTRANCE_OFFSET = 32;

function useEntranceOffset() {
  const isMotionReduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(isMotionReduced ? 0 : ENTRANCE_OFFSET));
  useEffect(() => {
    const animation = Animated.timing(offset, {
      toValue: 0,
      duration: motion.fast,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [offset]);
  return offset;
}

// Not a Pressable, which would take the dialog's initial keyboard focus in a browser.
function Scrim({ onPress }) {
  const { colors } = useTheme();
  const pressHandlers = Platform.select({
    web: { onClick: onPress },
    default: { onStartShouldSetResponder: () => true, onResponderRelease: onPress },
  });
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} {...pressHandlers} />
  );
}

export function SheetPanel({ title, onClose, footer, isScrollable = true, style, children }) {
  const { t } = useTranslation();
  const { colors, shadows } = useTheme();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const translateY = useEntranceOffset();
  const closeSheet = () => onClose();

  // Captured while rendering, before a field with autoFocus takes the focus.
  const [restoreFocus] = useState(captureFocus);
  useEffect(() => restoreFocus, [restoreFocus]);

  // A modal covers the app's toast host, so it has its own and passes the toast back on unmount.
  useEffect(() => presentActiveToast, []);

  return (
    <View style={styles.fill} onAccessibilityEscape={closeSheet}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isWide ? 0 : -insets.bottom}
        style={[
          styles.fill,
          isWide ? styles.centered : styles.docked,
          { paddingTop: insets.top + spacing.xl },
        ]}>
        <Scrim onPress={closeSheet} />
        <Animated.View
          style={[
            styles.panel,
            isWide ? [styles.dialog, shadows.raised] : { paddingBottom: insets.bottom },
            { backgroundColor: colors.card, transform: [{ translateY }] },
            style,
          ]}>
          {Boolean(title) && (
            <View style={styles.header}>
              <PinnedContent>
                <Text variant="section" numberOfLines={3} style={styles.title}>
                  {title}
                </Text>
              </PinnedContent>
              <IconButton icon="x" color="muted" label={t('close')} onPress={closeSheet} />
            </View>
          )}
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.body}
              contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.body, styles.content]}>{children}</View>
          )}
          {footer && (
            <View style={styles.content}>
              <PinnedContent>{footer}</PinnedContent>
            </View>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  docked: { justifyContent: 'flex-end', overflow: 'hidden' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  dialog: {
    width: 500,
    marginBottom: spacing.xl,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
    borderRadius: radius.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 20, paddingRight: spacing.md },
  title: { flex: 1, minWidth: 0 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.md },
});
