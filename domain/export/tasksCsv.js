import { formatCsv } from '../csv.js';
import { toDay, toTime } from '../days.js';
import { listChecklistItems } from '../tasks/checklist.js';
import { getMemberName } from './memberName.js';

// The importer recognises these column names and values.
const HEADER = [
  'Title',
  'Project',
  'Quadrant',
  'Status',
  'Owner',
  'Start date',
  'Deadline',
  'Repeat',
  'Tags',
  'Notes',
  'Checklist',
  'Created at',
  'Completed at',
];
const QUADRANT_NAMES = { 1: 'Do first', 2: 'Schedule', 3: 'Delegate', 4: 'Later' };
const STATUS_NAMES = { open: 'Open', in_progress: 'In progress', done: 'Done' };
const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

function formatRepeat({ unit, interval, weekdays, from }) {
  const parts = [
    interval === 1 ? `Every ${unit}` : `Every ${interval} ${unit}s`,
    weekdays && `on ${weekdays.map((weekday) => WEEKDAY_NAMES[weekday]).join(', ')}`,
    from === 'completion' && 'after completion',
  ];
  return parts.filter(Boolean).join(' ');
}

/** One row for each of `tasks`, with times in `timeZone`. */
export function formatTasksCsv(tasks, { projects, timeZone }) {
  const projectsById = new Map(projects.map((project) => [project.id, project]));
  const formatInstant = (instant) =>
    instant === null ? '' : `${toDay(instant, timeZone)} ${toTime(instant, timeZone)}`;

  const rows = tasks.map((task) => {
    const project = projectsById.get(task.projectId);
    const checklistLines = listChecklistItems(task).map(
      ({ text, done }) => `[${done ? 'x' : ' '}] ${text}`
    );
    return [
      task.title,
      project.name,
      QUADRANT_NAMES[task.quadrant],
      STATUS_NAMES[task.status],
      task.ownerId && getMemberName(project, task.ownerId),
      task.startDate,
      task.dueDay ?? formatInstant(task.deadline),
      task.repeat && formatRepeat(task.repeat),
      task.tags.join(', '),
      task.notes,
      checklistLines.join('\n'),
      formatInstant(task.createdAt),
      formatInstant(task.completedAt),
    ];
  });
  return formatCsv([HEADER, ...rows]);
}
