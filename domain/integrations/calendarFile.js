import ical from 'ical-generator';

import { addDaysToDay } from '../days.js';
import { toSingleLine } from '../text/plainText.js';
import { getAlarmOffsetMs } from './deviceEntries.js';
import { getTaskUrl } from './taskLinks.js';

const REFRESH_INTERVAL_SECONDS = 60 * 60;

function getEventTimes({ dueDay, deadline }) {
  if (!dueDay) return { start: new Date(deadline) };
  // An all-day DTEND is exclusive.
  return { allDay: true, start: new Date(dueDay), end: new Date(addDaysToDay(dueDay, 1)) };
}

/** Folds at RFC 5545's 75 octets: 74 ASCII characters or 18 of any kind, after a leading space. */
function foldLine(line) {
  const isAscii = /^[ -~]*$/.test(line);
  return line.match(isAscii ? /.{1,74}/g : /.{1,18}/gsu).join('\r\n ');
}

function buildAlarm(task, leadHours) {
  return { type: 'display', triggerBefore: -getAlarmOffsetMs(task, leadHours) / 1000 };
}

/**
 * An iCalendar document with a VEVENT for each of `tasks`, which must have deadlines; calendar apps
 * ignore VTODO. Equal input gives equal text, so its hash can serve as an ETag. With `leadHours`,
 * each event has an alarm.
 */
export function formatCalendarFile({ name, tasks, projects, appUrl, leadHours }) {
  const projectNames = new Map(projects.map((project) => [project.id, project.name]));
  const events = tasks.map((task) => ({
    ...getEventTimes(task),
    id: `${task.id}@fourmost`,
    sequence: task.version,
    stamp: new Date(task.updatedAt ?? task.createdAt),
    summary: task.title,
    // Google Calendar does not show URL, so the description repeats the link.
    description: `${projectNames.get(task.projectId)}\n${getTaskUrl(appUrl, task.id)}`,
    url: getTaskUrl(appUrl, task.id),
    alarms: leadHours ? [buildAlarm(task, leadHours)] : [],
    transparency: 'TRANSPARENT',
  }));
  const calendar = ical({
    // ical-generator writes the name unescaped, so a line break would start a new property.
    name: toSingleLine(name),
    prodId: { company: 'Fourmost', product: 'Tasks' },
    ttl: REFRESH_INTERVAL_SECONDS,
  });
  // The calendar's own toString() allocates a TextEncoder for each character that it folds, which
  // takes over a second for 2,000 events. An event's toString() does not fold.
  const header = calendar.toString().replace(/END:VCALENDAR\s*$/, '');
  const body = events.map((event) => calendar.createEvent(event).toString()).join('');
  return `${header}${body.replace(/[^\r\n]+/g, foldLine)}END:VCALENDAR\r\n`;
}
