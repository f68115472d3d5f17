import { StyleSheet } from 'react-native';

import { radius } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An icon above its label, with an equal share of a tab bar's or toolbar's width. */
export function BarButton({ label, icon, color = 'text', disabled, ...touchableProps }) {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled]}
      {...touchableProps}>
      <Icon name={icon} size={22} color={color} />
      <Text
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
  },
  label: { fontSize: 11, lineHeight: 15 },
  disabled: { opacity: 0.4 },
});
