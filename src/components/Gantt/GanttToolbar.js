import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMatrixStore } from '../../store/matrixStore';
import { FontScaleContext } from '../../theme/FontScaleContext';
import { spacing } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { SCALES } from './chartGeometry';

// The largest at which the controls fit on one line at 320 points.
const MAX_FONT_SCALE = 1.2;

export function GanttToolbar({ hasPaging, onToday, onPage }) {
  const { t } = useTranslation('gantt');
  const { ganttScale, setGanttScale } = useMatrixStore();
  return (
    <FontScaleContext value={MAX_FONT_SCALE}>
      <View style={styles.toolbar}>
        <View role="group" aria-label={t('scales.label')} style={styles.scales}>
          {SCALES.map((scale) => (
            <Chip
              key={scale}
              label={t(`scales.${scale}`)}
              isSelected={scale === ganttScale}
              onPress={() => setGanttScale(scale)}
            />
          ))}
        </View>
        {hasPaging && (
          <IconButton icon="chevron-left" label={t('earlier')} onPress={() => onPage(-1)} />
        )}
        <Button variant="link" label={t('common:today')} onPress={onToday} />
        {hasPaging && (
          <IconButton icon="chevron-right" label={t('later')} onPress={() => onPage(1)} />
        )}
      </View>
    </FontScaleContext>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs },
  scales: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
