import { useLayoutEffect } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import { keepDisabledButtonFocused } from '../../services/focus';
import { useTheme } from '../../theme/ThemeContext';

// The activation key of each role that react-native-web leaves unhandled.
const ACTIVATION_KEYS = { checkbox: ' ', radio: ' ', switch: ' ', tab: ' ', link: 'Enter' };

/** The base of every control. The focus ring is the platform's, in the theme's link colour. */
export function Touchable({ label, role = 'button', disabled, onPress, style, ...pressableProps }) {
  const { colors, isDark } = useTheme();

  useLayoutEffect(() => {
    if (disabled) keepDisabledButtonFocused();
  }, [disabled]);

  function handleKeyDown(event) {
    if (event.key !== ACTIVATION_KEYS[role] || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress?.(event);
  }

  function getHighlightStyle(isHovered) {
    const hasFill = Boolean(StyleSheet.flatten(style)?.backgroundColor);
    if (!hasFill) return { backgroundColor: colors.hover };
    return isHovered && (isDark ? styles.darkHovered : styles.hovered);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      // Chromium blurs a disabled button at once if its tab index changes, as Pressable's would.
      tabIndex={Platform.OS === 'web' && role === 'button' ? 0 : undefined}
      onPress={onPress}
      onKeyDown={Platform.OS === 'web' && !disabled ? handleKeyDown : undefined}
      style={({ pressed, hovered, focused }) => [
        style,
        (hovered || pressed) && !disabled && getHighlightStyle(hovered),
        pressed && styles.pressed,
        focused && { outlineColor: colors.link, outlineOffset: -1 },
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // Unlike opacity, brightness keeps the contrast between a label and its fill.
  hovered: { filter: 'brightness(0.96)' },
  darkHovered: { filter: 'brightness(0.88)' },
  pressed: { opacity: 0.65 },
});
