import { formatDay, formatDayRange } from './format';
import { i18n } from './i18n';

export function describeSpan({ kind, firstDay, lastDay }) {
  if (kind !== 'bar') return i18n.t(`gantt:span.${kind}`, { day: formatDay(firstDay) });
  return firstDay === lastDay ? formatDay(firstDay) : formatDayRange(firstDay, lastDay);
}
