import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { spacing } from '../../theme/tokens';
import { IconButton } from './IconButton';

export function FloatingButton({ icon = 'plus', style, ...buttonProps }) {
  const { shadows } = useTheme();
  return (
    <IconButton
      variant="gradient"
      icon={icon}
      iconSize={26}
      style={[styles.button, shadows.raised, style]}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    width: 58,
    height: 58,
  },
});
