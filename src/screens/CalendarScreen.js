import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CalendarBody } from '../components/Calendar/CalendarBody';
import { PeriodButtons, TodayButton, UnitSwitch } from '../components/Calendar/CalendarControls';
import { FilterButton } from '../components/Filters/FilterButton';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useCalendar } from '../hooks/calendar/useCalendar';
import { useTaskFilter } from '../hooks/filters/useTaskFilter';
import { useHasMinWidth } from '../hooks/useHasMinWidth';
import { spacing } from '../theme/tokens';

const INLINE_CONTROLS_MIN_WIDTH = 620;

export function CalendarScreen() {
  const { t } = useTranslation();
  const [hasInlineControls, onHeaderLayout] = useHasMinWidth(INLINE_CONTROLS_MIN_WIDTH);
  const calendar = useCalendar();
  const { query, setQuery, filter } = useTaskFilter();

  const viewControls = (
    <>
      <TodayButton calendar={calendar} />
      <UnitSwitch
        calendar={calendar}
        isCompact={hasInlineControls}
        style={!hasInlineControls && styles.unitSwitch}
      />
      <FilterButton variant="outlined" query={query} onChange={setQuery} />
    </>
  );
  const actions = (
    <>
      {hasInlineControls && viewControls}
      <PeriodButtons variant="outlined" calendar={calendar} />
    </>
  );

  return (
    <Screen
      maxWidth={null}
      header={
        <View onLayout={onHeaderLayout}>
          <ScreenHeader
            title={calendar.title}
            documentTitle={t('tabs.calendar')}
            actions={actions}
          />
        </View>
      }>
      {!hasInlineControls && <View style={styles.controls}>{viewControls}</View>}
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
