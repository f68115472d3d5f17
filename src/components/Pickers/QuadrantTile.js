import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function QuadrantTile({ quadrant, name, isSelected, onPress, style }) {
  const { t } = useTranslation('common');
  const { ink, tint } = useTheme().quadrants[quadrant];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tint, borderColor: isSelected ? ink : tint }, style]}>
      <View style={styles.heading}>
        <Text variant="card" color={ink} maxFontSizeMultiplier={1.2} style={styles.name}>
          {name}
        </Text>
        {isSelected && <Icon name="check" color={ink} />}
      </View>
      <Text variant="meta" color={ink} maxFontSizeMultiplier={1.4}>
        {t(`quadrants.${quadrant}.description`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    minHeight: 88,
    padding: spacing.lg,
    borderWidth: 2,
    borderRadius: radius.task,
  },
  heading: { flexDirection: 'row', gap: spacing.xs },
  name: { flex: 1 },
});
