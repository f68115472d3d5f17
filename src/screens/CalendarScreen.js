import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarBody } from '../components/Calendar/CalendarBody';
import { PeriodButtons, TodayButton, UnitSwitch } from '../components/Calendar/CalendarControls';
import { FilterButton } from '../components/Filters/FilterButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useCalendar } from '../hooks/calendar/useCalendar';
import { useTaskFilter } from '../hooks/filters/useTaskFilter';
import { useLayout } from '../hooks/useLayout';
import { spacing } from '../theme/tokens';

export function CalendarScreen() {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const calendar = useCalendar();
  const { query, setQuery, filter } = useTaskFilter();

  const viewControls = (
    <>
      <TodayButton calendar={calendar} />
      <UnitSwitch calendar={calendar} isCompact={isWide} style={!isWide && styles.unitSwitch} />
      <FilterButton variant="outlined" query={query} onChange={setQuery} />
    </>
  );
  const actions = (
    <>
      {isWide && viewControls}
      <PeriodButtons variant="outlined" calendar={calendar} />
    </>
  );

  return (
    <Screen
      maxWidth={null}
      header={
        <ScreenHeader title={calendar.title} documentTitle={t('tabs.calendar')} actions={actions} />
      }>
      {!isWide && <View style={styles.controls}>{viewControls}</View>}
      <CalendarBody calendar={calendar} filter={filter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 10,
  },
  unitSwitch: { flex: 1 },
});
