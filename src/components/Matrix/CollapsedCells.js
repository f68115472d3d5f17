import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useCounts } from '../../hooks/data/useCounts';
import { useLayout } from '../../hooks/useLayout';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { formatNumber } from '../../locales/format';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { DropZone } from '../Drag/DropZone';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useMatrixContext } from './MatrixContext';

/** The other three quadrants while one fills the screen. They still accept drops. */
export function CollapsedCells({ expandedQuadrant, filter, onExpand }) {
  const { quadrants: palettes } = useTheme();
  const { hasLargeText } = useLayout();
  const getQuadrantName = useQuadrantName(useMatrixContext().project);
  const getCountKey = useCallback((task) => (filter(task) ? task.quadrant : null), [filter]);
  const counts = useCounts('task', getCountKey);

  return (
    <View style={styles.row}>
      {QUADRANTS.filter((quadrant) => quadrant !== expandedQuadrant).map((quadrant) => {
        const { ink, tint } = palettes[quadrant];
        const textProps = { color: ink, numberOfLines: 1, maxFontSizeMultiplier: 1.3 };
        return (
          <DropZone
            key={quadrant}
            zoneId={quadrant}
            style={styles.zone}
            outlineStyle={{ borderColor: ink, borderRadius: radius.task }}>
            <Touchable
              aria-expanded={false}
              onPress={() => onExpand(quadrant)}
              style={[styles.cell, hasLargeText && styles.stackedCell, { backgroundColor: tint }]}>
              <Text weight="bold" style={styles.name} {...textProps}>
                {getQuadrantName(quadrant)}
              </Text>
              <Text {...textProps}>{formatNumber(counts[quadrant] ?? 0)}</Text>
            </Touchable>
          </DropZone>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  zone: { flex: 1 },
  cell: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.task,
  },
  stackedCell: { flexDirection: 'column', gap: 0, paddingHorizontal: 0, paddingVertical: 2 },
  name: { flexShrink: 1 },
});
