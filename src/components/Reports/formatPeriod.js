import { formatDay, formatDayRange } from '../../locales/format';

export function formatPeriod({ unit, firstDay, lastDay }) {
  if (unit === 'week') return formatDayRange(firstDay, lastDay);
  return formatDay(firstDay, unit === 'month' ? 'month' : 'long');
}

/**
 * Axis labels that fit one twelfth of a phone's width. `groupLabel` names the month or the year
 * where it differs from that of `previousPeriod`.
 */
export function formatPeriodTick({ unit, firstDay }, previousPeriod, isWide) {
  const [year, month, dayOfMonth] = firstDay.split('-');
  const [previousYear, previousMonth] = previousPeriod?.firstDay.split('-') ?? [];
  const monthName = formatDay(firstDay, 'monthShort');
  if (unit === 'month') {
    return {
      label: isWide ? monthName : monthName[0],
      groupLabel: year === previousYear ? null : year,
    };
  }
  return {
    label: String(Number(dayOfMonth)),
    groupLabel: month === previousMonth ? null : monthName,
  };
}
