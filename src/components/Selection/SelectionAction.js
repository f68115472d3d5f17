import { StyleSheet } from 'react-native';

import { radius } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function SelectionAction({ label, icon, color = 'text', disabled, onPress }) {
  return (
    <Touchable
      label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.action, disabled && styles.disabled]}>
      <Icon name={icon} color={color} />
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
  action: {
    flex: 1,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: radius.task,
  },
  label: { fontSize: 11, lineHeight: 15 },
  disabled: { opacity: 0.4 },
});
