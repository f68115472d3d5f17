import { getDueDay } from '../../domain/tasks/deadlines';
import { formatAbsoluteDay, formatTime } from './format';
import { i18n } from './i18n';

function formatAbsoluteDeadline(task, { timeZone, today }) {
  const dueDay = getDueDay(task, timeZone);
  if (!dueDay) return null;
  const day = formatAbsoluteDay(dueDay, today);
  if (task.dueDay) return day;
  return i18n.t('dayAndTime', { day, time: formatTime(task.deadline, timeZone) });
}

/** The owner and deadline, for text that leaves the app, where "You" and "Today" would mislead. */
export function describeTaskDetails(task, project, clock) {
  const ownerName = project.visibility === 'shared' && project.members[task.ownerId]?.displayName;
  return [formatAbsoluteDeadline(task, clock), ownerName].filter(Boolean).join(' · ');
}
