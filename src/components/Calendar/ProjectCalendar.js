import { StyleSheet, View } from 'react-native';

import { useCalendar } from '../../hooks/calendar/useCalendar';
import { useProjectAccess } from '../../hooks/data/useProjectAccess';
import { useLayout } from '../../hooks/useLayout';
import { spacing } from '../../theme/tokens';
import { Text } from '../ui/Text';
import { CalendarBody } from './CalendarBody';
import { PeriodButtons, TodayButton, UnitSwitch } from './CalendarControls';

export function ProjectCalendar({ project, filter }) {
  const calendar = useCalendar();
  const { canEdit } = useProjectAccess(project.id);
  const { isNarrow, isWide } = useLayout();
  return (
    <>
      <View style={styles.controls}>
        <Text
          role="heading"
          aria-level={2}
          variant="card"
          maxFontSizeMultiplier={1.3}
          style={styles.title}>
          {calendar.title}
        </Text>
        {isWide && <TodayButton calendar={calendar} />}
        <PeriodButtons calendar={calendar} />
        <UnitSwitch
          isCompact={!isNarrow}
          calendar={calendar}
          style={isNarrow && styles.fullWidth}
        />
      </View>
      <CalendarBody calendar={calendar} filter={filter} projectId={project.id} canAdd={canEdit} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  title: { flex: 1 },
  fullWidth: { width: '100%' },
});
