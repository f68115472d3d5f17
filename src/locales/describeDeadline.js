import { countDaysBetween, toDay } from '../../domain/days';
import { getDueDay, isOverdue } from '../../domain/tasks/deadlines';
import { formatRelativeDay, formatTime } from './format';
import { i18n } from './i18n';

/** Returns the chip's `{ label, tone }` for the deadline of `task`, or null if it has none. */
export function describeDeadline(task, now, zone) {
  const dueDay = getDueDay(task, zone);
  if (!dueDay) return null;

  const today = toDay(now, zone);
  const day = formatRelativeDay(dueDay, today);
  const time = dueDay === today && !task.dueDay ? formatTime(task.deadline, zone) : null;

  if (isOverdue(task, now)) {
    const count = countDaysBetween(dueDay, today);
    if (count > 0) return { label: i18n.t('deadline.late', { count }), tone: 'danger' };
    return { label: i18n.t('deadline.lateSince', { time: time ?? day }), tone: 'danger' };
  }
  return {
    label: time ? i18n.t('deadline.dayAndTime', { day, time }) : day,
    tone: dueDay === today && task.status !== 'done' ? 'warning' : 'neutral',
  };
}
