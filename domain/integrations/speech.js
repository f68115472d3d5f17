import { formatDayForReader, formatTimeForReader } from '../dateFormats.js';
import { countDaysBetween, toDay } from '../days.js';
import { getDueDay, isOverdue } from '../tasks/deadlines.js';

const MAX_SPOKEN_TASK_COUNT = 3;
const DAY_FORMAT = { weekday: 'long', day: 'numeric', month: 'long' };
const RELATIVE_DAY_NAMES = { 0: 'today', 1: 'tomorrow' };

function formatSpokenTime(task, clock) {
  if (task.dueDay) return '';
  return ` at ${formatTimeForReader(task.deadline, clock).replace(/:00\s/, ' ')}`;
}

function formatSpokenDeadline(task, clock) {
  const { now, timeZone } = clock;
  const day = getDueDay(task, timeZone);
  const dayName =
    RELATIVE_DAY_NAMES[countDaysBetween(toDay(now, timeZone), day)] ??
    `on ${formatDayForReader(day, DAY_FORMAT, clock)}`;
  return dayName + formatSpokenTime(task, clock);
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

// `clock` below is `{ now, timeZone, region, uses24HourClock }`.

export function describeAddedTask(task, project, clock) {
  const deadline = task.deadline === null ? '' : `, due ${formatSpokenDeadline(task, clock)}`;
  return `Added ${task.title} to ${project.name}${deadline}.`;
}

/** Names today's and the overdue ones among `tasks`, which are open and sorted by deadline. */
export function describeDueTasks(tasks, clock) {
  const { now, timeZone } = clock;
  const today = toDay(now, timeZone);
  const overdue = tasks.filter((task) => isOverdue(task, now)).map((task) => task.title);
  const dueToday = tasks
    .filter((task) => !isOverdue(task, now) && getDueDay(task, timeZone) === today)
    .map((task) => task.title + formatSpokenTime(task, clock));

  const sentences = [
    dueToday.length > 0 && describeGroup(dueToday, 'due today'),
    overdue.length > 0 && describeGroup(overdue, 'overdue'),
  ];
  return sentences.filter(Boolean).join(' ') || 'Nothing is due today.';
}
