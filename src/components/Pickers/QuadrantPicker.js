import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QUADRANTS } from '../../../domain/tasks/quadrants';
import { useQuadrantName } from '../../hooks/useQuadrantName';
import { spacing } from '../../theme/tokens';
import { Sheet } from '../ui/Sheet';
import { QuadrantTile } from './QuadrantTile';

export function QuadrantPicker({ isVisible = true, project, quadrant, onSelect, onClose }) {
  const { t } = useTranslation('task');
  const getQuadrantName = useQuadrantName(project);

  function selectQuadrant(value) {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('fields.quadrant')}>
      <View role="radiogroup" style={styles.grid}>
        {QUADRANTS.map((value) => (
          <QuadrantTile
            key={value}
            quadrant={value}
            name={getQuadrantName(value)}
            isSelected={value === quadrant}
            onPress={() => selectQuadrant(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
