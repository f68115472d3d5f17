import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';

export function FloatingButton(buttonProps) {
  const { colors, shadows } = useTheme();
  return (
    <IconButton
      variant="gradient"
      icon="plus"
      iconSize={26}
      style={[styles.button, shadows.raised, { borderColor: colors.background }]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: 62,
    height: 62,
    // Separates the button from a gradient banner that scrolls under it.
    borderWidth: 2,
  },
});
