import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';

import { countDaysBetween, toDay } from '../days.js';
import { getDueDay, isOverdue } from '../tasks/deadlines.js';

const MAX_SPOKEN_TASK_COUNT = 3;
const RELATIVE_DAY_NAMES = { 0: 'today', 1: 'tomorrow' };

function formatSpokenTime(task, timeZone) {
  if (task.dueDay) return '';
  return ` at ${format(task.deadline, 'h:mm a', { in: tz(timeZone) }).replace(':00', '')}`;
}

function formatSpokenDeadline(task, { now, timeZone }) {
  const day = getDueDay(task, timeZone);
  const dayName =
    RELATIVE_DAY_NAMES[countDaysBetween(toDay(now, timeZone), day)] ??
    `on ${format(`${day}T00:00Z`, 'EEEE, MMMM do', { in: tz('UTC') })}`;
  return dayName + formatSpokenTime(task, timeZone);
}

function formatSpokenList(phrases) {
  const spoken = phrases.slice(0, MAX_SPOKEN_TASK_COUNT);
  if (phrases.length > spoken.length) spoken.push(`${phrases.length - spoken.length} more`);
  if (spoken.length === 1) return spoken[0];
  return `${spoken.slice(0, -1).join(', ')}, and ${spoken.at(-1)}`;
}

function describeGroup(phrases, state) {
  const subject = phrases.length === 1 ? '1 task is' : `${phrases.length} tasks are`;
  return `${subject} ${state}: ${formatSpokenList(phrases)}.`;
}

// `clock` below is `{ now, timeZone }`.

export function describeAddedTask(task, project, clock) {
  const deadline = task.deadline === null ? '' : `, due ${formatSpokenDeadline(task, clock)}`;
  return `Added ${task.title} to ${project.name}${deadline}.`;
}

/** Names today's and the overdue ones among `tasks`, which are open and sorted by deadline. */
export function describeDueTasks(tasks, { now, timeZone }) {
  const today = toDay(now, timeZone);
  const overdue = tasks.filter((task) => isOverdue(task, now)).map((task) => task.title);
  const dueToday = tasks
    .filter((task) => !isOverdue(task, now) && getDueDay(task, timeZone) === today)
    .map((task) => task.title + formatSpokenTime(task, timeZone));

  const sentences = [
    dueToday.length > 0 && describeGroup(dueToday, 'due today'),
    overdue.length > 0 && describeGroup(overdue, 'overdue'),
  ];
  return sentences.filter(Boolean).join(' ') || 'Nothing is due today.';
}
