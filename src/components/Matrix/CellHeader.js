import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing, TOUCH_TARGET } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { PinnedContent } from '../ui/PinnedContent';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function CellHeader({ quadrant, name, taskCount, isExpanded, onPress, onAdd }) {
  const { t } = useTranslation('matrix');
  const { ink } = useTheme().quadrants[quadrant];
  const textProps = { color: ink, numberOfLines: 1 };

  return (
    <PinnedContent>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          accessibilityHint={t(isExpanded ? 'collapseHint' : 'expandHint')}
          onPress={onPress}
          style={[styles.toggle, !onAdd && styles.lastControl]}>
          <View style={[styles.labels, onAdd && styles.besideButton]}>
            <View style={styles.titleRow}>
              <Text weight="bold" style={styles.name} {...textProps}>
                {name}
              </Text>
              <Text {...textProps}>{formatNumber(taskCount)}</Text>
            </View>
            <Text style={styles.description} {...textProps} numberOfLines={2}>
              {t(`common:quadrants.${quadrant}.description`)}
            </Text>
          </View>
          {isExpanded && <Icon name="minimize-2" size={17} color={ink} />}
        </Touchable>
        {onAdd && (
          <IconButton icon="plus" color={ink} label={t('addTo', { name })} onPress={onAdd} />
        )}
      </View>
    </PinnedContent>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xs },
  toggle: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radius.task,
    backgroundColor: 'transparent',
  },
  lastControl: { paddingRight: spacing.lg },
  labels: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.sm },
  name: { flexShrink: 1 },
  // Reaching into the add button's padding keeps the description on one line at 320 points.
  besideButton: { marginRight: -spacing.gutter },
  description: { fontSize: 11, lineHeight: 14, letterSpacing: -0.15 },
});
