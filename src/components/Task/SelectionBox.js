import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

export function SelectionBox({ task, isSelected, size = 22, onPress, style }) {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(isSelected)}
      label={t('selectTask', { title: task.title })}
      onPress={onPress}
      style={[styles.box, style]}>
      <Icon
        name={isSelected ? 'check-square' : 'square'}
        size={size}
        color={isSelected ? 'link' : 'muted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
