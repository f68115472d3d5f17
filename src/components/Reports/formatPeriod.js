import { formatDay, formatDayRange } from '../../locales/format';

export function formatPeriod({ unit, firstDay, lastDay }) {
  if (unit === 'week') return formatDayRange(firstDay, lastDay);
  return formatDay(firstDay, unit === 'month' ? 'month' : 'long');
}

/** An axis label that fits one twelfth of a phone's width. */
export function formatPeriodTick({ unit, firstDay }, isWide) {
  if (unit === 'month') return formatDay(firstDay, 'monthShort').slice(0, isWide ? undefined : 1);
  return isWide ? formatDay(firstDay, 'short') : String(Number(firstDay.slice(8)));
}
