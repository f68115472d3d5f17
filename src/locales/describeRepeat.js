import { addDaysToDay } from '../../domain/days';
import { isWorkingWeek } from '../../domain/repeats/repeatSchema';
import { formatDay } from './format';
import { i18n } from './i18n';

const REFERENCE_SUNDAY = '2000-01-02';

/** `weekday` is 0 for Sunday, and `style` is a weekday style of `formatDay`. */
export function formatWeekday(weekday, style) {
  return formatDay(addDaysToDay(REFERENCE_SUNDAY, weekday), style);
}

function describeSchedule(repeat) {
  if (isWorkingWeek(repeat)) return i18n.t('capture:repeat.everyWeekday');
  const period = i18n.t(`capture:repeat.every.${repeat.unit}`, { count: repeat.interval });
  if (!repeat.weekdays) return period;
  const days = repeat.weekdays.map((weekday) => formatWeekday(weekday, 'weekday')).join(', ');
  return i18n.t('capture:repeat.onDays', { period, days });
}

export function describeRepeat(repeat) {
  const schedule = describeSchedule(repeat);
  return repeat.from === 'completion'
    ? i18n.t('capture:repeat.afterCompletion', { schedule })
    : schedule;
}
