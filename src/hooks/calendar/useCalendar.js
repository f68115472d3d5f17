import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import { listWeeks } from '../../../domain/calendar/calendarDays';
import { getPeriod } from '../../../domain/reports/periods';
import { daySchema } from '../../../domain/schemas';
import { formatDay, formatDayRange } from '../../locales/format';
import { useProfile } from '../data/useProfile';
import { useToday } from '../useToday';

/** The visible month or week and the selected day, kept in the screen's `unit` and `day` params. */
export function useCalendar() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const { timezone: timeZone, weekStart } = useProfile();
  const today = useToday();
  const unit = params?.unit === 'week' ? 'week' : 'month';
  const selectedDay = params?.day && daySchema.safeParse(params.day).success ? params.day : today;

  const anchor = { unit, day: selectedDay, timeZone, weekStart };
  const { firstDay, lastDay } = getPeriod(anchor);
  const weeks = useMemo(
    () => listWeeks({ firstDay, lastDay }, weekStart),
    [firstDay, lastDay, weekStart]
  );

  // Today is the default rather than a param, so that an open calendar follows midnight.
  const selectDay = useCallback(
    (day) => navigation.setParams({ day: day === today ? undefined : day }),
    [navigation, today]
  );

  function shiftPeriod(offset) {
    const period = getPeriod(anchor, offset);
    const includesToday = today >= period.firstDay && today <= period.lastDay;
    selectDay(includesToday ? today : period.firstDay);
  }

  return {
    title: unit === 'month' ? formatDay(firstDay, 'month') : formatDayRange(firstDay, lastDay),
    unit,
    weeks,
    firstDay,
    lastDay,
    today,
    selectedDay,
    selectDay,
    shiftPeriod,
    setUnit: (nextUnit) => navigation.setParams({ unit: nextUnit }),
  };
}
