import { getLocales } from 'expo-localization';

import { getDateLocale, getTimeOptions } from '../../domain/dateFormats';
import { countDaysBetween, toDay, toTime } from '../../domain/days';
import { getDeviceLocale } from './deviceLocale';
import { i18n } from './i18n';
import { numberFormatter } from './numberFormat';

const [{ languageTag }] = getLocales();
const deviceLocale = getDeviceLocale();
const DATE_LOCALE = getDateLocale(deviceLocale.region);

const DATE_STYLES = {
  short: { day: 'numeric', month: 'short' },
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  withYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  weekdayNarrow: { weekday: 'narrow' },
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  time: getTimeOptions(deviceLocale),
};

const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };
const FILE_SIZE_UNITS = ['bytes', 'kilobytes', 'megabytes', 'gigabytes'];
const FILE_SIZE_BASE = 1024;

const dateFormatters = {};
const percentFormatter = new Intl.NumberFormat(languageTag, { style: 'percent' });

// `day` and `time` are already local, so they are read and formatted as UTC.
function formatLocalDate(day, time, style) {
  dateFormatters[style] ??= new Intl.DateTimeFormat(DATE_LOCALE, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  });
  return dateFormatters[style].format(new Date(`${day}T${time}:00Z`));
}

/** Formats `day` ('YYYY-MM-DD') in `style`, a key of DATE_STYLES. */
export function formatDay(day, style = 'short') {
  return formatLocalDate(day, '12:00', style);
}

/** Formats `time` ('HH:mm') for the device's 12-hour or 24-hour clock. */
export function formatClockTime(time) {
  return formatLocalDate('2000-01-01', time, 'time');
}

export function formatTime(instant, zone) {
  return formatClockTime(toTime(instant, zone));
}

/** Formats `day` in `style`, or with its year if that differs from the year of `today`. */
export function formatAbsoluteDay(day, today, style = 'short') {
  const isSameYear = day.slice(0, 4) === today.slice(0, 4);
  return formatDay(day, isSameYear ? style : 'withYear');
}

export function formatRelativeDay(day, today) {
  const dayOffset = countDaysBetween(today, day);
  if (RELATIVE_DAY_KEYS[dayOffset]) return i18n.t(RELATIVE_DAY_KEYS[dayOffset]);
  if (dayOffset > 0 && dayOffset < 7) return formatDay(day, 'weekday');
  return formatAbsoluteDay(day, today);
}

export function formatDateTime(instant, zone, now) {
  return i18n.t('dayAndTime', {
    day: formatRelativeDay(toDay(instant, zone), toDay(now, zone)),
    time: formatTime(instant, zone),
  });
}

export function formatDateTimeWithYear(instant, zone) {
  return i18n.t('dayAndTime', {
    day: formatDay(toDay(instant, zone), 'withYear'),
    time: formatTime(instant, zone),
  });
}

/** A task's deadline with no relative word such as "Today", or null if it has none. */
export function formatAbsoluteDeadline({ dueDay, deadline }, { timeZone, today }, style) {
  if (dueDay) return formatAbsoluteDay(dueDay, today, style);
  if (deadline === null) return null;
  return i18n.t('dayAndTime', {
    day: formatAbsoluteDay(toDay(deadline, timeZone), today, style),
    time: formatTime(deadline, timeZone),
  });
}

export function formatDayRange(fromDay, toDayInclusive) {
  if (fromDay === toDayInclusive) return formatDay(fromDay);
  return i18n.t('dayRange', { from: formatDay(fromDay), to: formatDay(toDayInclusive) });
}

export function formatNumber(value) {
  return numberFormatter.format(value);
}

export function formatPercent(ratio) {
  return percentFormatter.format(ratio);
}

export function formatFileSize(byteCount) {
  let size = byteCount;
  let unitIndex = 0;
  while (Math.round(size) >= FILE_SIZE_BASE && unitIndex < FILE_SIZE_UNITS.length - 1) {
    size /= FILE_SIZE_BASE;
    unitIndex += 1;
  }
  const roundedSize = size < 10 ? size : Math.round(size);
  return i18n.t(`fileSize.${FILE_SIZE_UNITS[unitIndex]}`, { size: formatNumber(roundedSize) });
}
