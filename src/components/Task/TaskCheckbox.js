import { StyleSheet, View } from 'react-native';

import { i18n } from '../../locales/i18n';
import { useTheme } from '../../theme/ThemeContext';
import { radius, TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function TaskCheckbox({ task, onToggle, disabled, size = 22, style }) {
  const { ink } = useTheme().quadrants[task.quadrant];
  const isDone = task.status === 'done';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isDone}
      label={i18n.t('completeTask', { title: task.title })}
      disabled={disabled}
      onPress={() => onToggle(task)}
      style={[styles.target, disabled && styles.disabled, style]}>
      <View
        style={[
          styles.circle,
          { width: size, height: size, borderColor: ink },
          isDone && { backgroundColor: ink },
        ]}>
        {isDone && <Icon name="check" size={size - 8} color="card" />}
      </View>
    </Touchable>
  );
}

const centeredCircle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.round,
};

const styles = StyleSheet.create({
  target: { ...centeredCircle, width: TOUCH_TARGET, height: TOUCH_TARGET },
  circle: { ...centeredCircle, borderWidth: 2 },
  disabled: { opacity: 0.5 },
});
