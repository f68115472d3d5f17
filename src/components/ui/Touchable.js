import { Platform, Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';

// react-native-web activates only buttons with the space bar.
const SPACE_KEY_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab', 'menuitem']);

/** The base of every control. The focus ring is the platform's, in the theme's link colour. */
export function Touchable({ label, role = 'button', disabled, onPress, style, ...pressableProps }) {
  const { colors } = useTheme();

  function handleKeyDown(event) {
    if (event.key !== ' ' || event.target !== event.currentTarget) return;
    event.preventDefault();
    onPress?.(event);
  }

  function getHighlightStyle() {
    const hasFill = Boolean(StyleSheet.flatten(style)?.backgroundColor);
    return hasFill ? styles.hovered : { backgroundColor: colors.hover };
  }

  const handlesSpaceKey = Platform.OS === 'web' && !disabled && SPACE_KEY_ROLES.has(role);
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={handlesSpaceKey ? handleKeyDown : undefined}
      style={({ pressed, hovered, focused }) => [
        style,
        (hovered || pressed) && !disabled && getHighlightStyle(),
        pressed && styles.pressed,
        focused && { outlineColor: colors.link, outlineOffset: -1 },
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { opacity: 0.88 },
  pressed: { opacity: 0.65 },
});
