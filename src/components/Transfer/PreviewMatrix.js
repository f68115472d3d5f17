import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useLayout } from '../../hooks/useLayout';
import { formatNumber } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';

const MAX_TITLE_COUNT = 3;

function PreviewCell({ quadrant, priorities }) {
  const { t } = useTranslation('transfer');
  const { colors, quadrants } = useTheme();
  const { hasLargeText } = useLayout();
  const { ink, tint } = quadrants[quadrant];
  const openCount = priorities.reduce((sum, priority) => sum + priority.openCount, 0);
  const titles = priorities.flatMap((priority) => priority.titles).slice(0, MAX_TITLE_COUNT);
  const hiddenCount = openCount - titles.length;

  return (
    <View
      testID={`preview-cell-${quadrant}`}
      style={[styles.cell, hasLargeText && styles.fullWidth, { backgroundColor: tint }]}>
      <Text variant="row" weight="bold" color={ink} style={styles.caption}>
        {t(`quadrants.${quadrant}.name`)} <Text color={ink}>{formatNumber(openCount)}</Text>
      </Text>
      {titles.map((title, index) => (
        <View key={index} style={[styles.task, { backgroundColor: colors.card }]}>
          <Text variant="meta" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
        </View>
      ))}
      {(openCount === 0 || hiddenCount > 0) && (
        <Text variant="meta" color={ink} style={styles.caption}>
          {openCount === 0 ? t('preview.emptyQuadrant') : t('moreCount', { count: hiddenCount })}
        </Text>
      )}
    </View>
  );
}

/** The open tasks that each quadrant will get. */
export function PreviewMatrix({ priorities }) {
  return (
    <View style={styles.matrix}>
      {QUADRANTS.map((quadrant) => (
        <PreviewCell
          key={quadrant}
          quadrant={quadrant}
          priorities={priorities.filter((priority) => priority.quadrant === quadrant)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  matrix: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: {
    width: '40%',
    flexGrow: 1,
    minHeight: 104,
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.task,
  },
  fullWidth: { width: '100%' },
  caption: { paddingHorizontal: spacing.sm, paddingVertical: 2 },
  task: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.chip },
});
