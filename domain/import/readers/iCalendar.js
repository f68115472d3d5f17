import ICAL from 'ical.js';

import { groupBy } from '../../groupBy.js';
import { parseTimeZone } from '../dates.js';
import { readDate } from '../itemDates.js';
import {
  addExtra,
  addPersonExtra,
  addWarning,
  createAssignee,
  createItem,
  keepUnreadValue,
  setSchedule,
} from '../items.js';
import { assertRowCount, createFileRefusal } from '../limits.js';
import { setRepeat } from '../repeats.js';
import { skipOverriddenOccurrences } from './iCalendarSeries.js';

const STATUSES = { COMPLETED: 'done', CANCELLED: 'done', 'IN-PROCESS': 'in_progress' };
// Properties that become a task field, or that only the writing app uses.
const CONSUMED_PROPERTY_PATTERN =
  /^(uid|summary|description|priority|status|categories|related-to|dtstart|due|completed|created|rrule|recurrence-id|dtstamp|last-modified|sequence|class|x-.*)$/;

// The raw jCal value: decoding a malformed date or rule would throw.
function getRawValue(property) {
  return property?.type === 'recur' ? property.toICALString() : String(property?.toJSON()[3] ?? '');
}

const getText = (component, name) => getRawValue(component.getFirstProperty(name)).trim();

function parseCalendars(text) {
  // A space that ends a line is content only if the next line continues it.
  const trimmedText = text.replace(/(?<![ \t])[ \t]+$(?!\n[ \t]+\S)/gm, '');
  try {
    const parsed = ICAL.parse(trimmedText.trim());
    const calendars = typeof parsed[0] === 'string' ? [parsed] : parsed;
    return calendars.map((calendar) => new ICAL.Component(calendar));
  } catch {
    throw createFileRefusal('damaged_calendar');
  }
}

function getPriority(level) {
  if (level >= 1 && level <= 4) return { priority: 'High', quadrant: 1 };
  if (level === 5) return { priority: 'Medium', quadrant: 2 };
  return level > 5 ? { priority: 'Low', quadrant: 4 } : {};
}

/** Returns `{ day, instant, timeZone }` for the date property `name`, or null. */
function readDateProperty(item, todo, name, context) {
  const property = todo.getFirstProperty(name);
  if (!property) return null;
  const zoneId = property.getParameter('tzid');
  const namedZone = zoneId && parseTimeZone(zoneId);
  const timeZone = namedZone || context.timeZone;
  // ical.js gives a day that lacks VALUE=DATE an empty time.
  const text = getText(todo, name).replace(/T::$/, '');
  const date = readDate(item, name.toUpperCase(), text, { ...context, timeZone });
  if (!date?.instant || !zoneId || namedZone) return date && { ...date, timeZone };

  // Outlook's zone names are defined only by the file's own VTIMEZONE.
  if (todo.getTimeZoneByID(zoneId)) {
    return { ...date, instant: property.getFirstValue().toUnixTime() * 1000, timeZone };
  }
  keepUnreadValue(item, 'unknown_time_zone', 'Time zone', zoneId);
  return { ...date, timeZone };
}

function readPerson(property) {
  const address = getRawValue(property)
    .trim()
    .replace(/^mailto:/i, '');
  return createAssignee(property?.getParameter('cn'), address);
}

function addOtherProperties(item, todo) {
  const assigneeProperty = todo.getFirstProperty('attendee');
  for (const property of todo.getAllProperties()) {
    const { name, type } = property;
    const value = getRawValue(property);
    const isRedundant = name === 'percent-complete' && ['0', '100'].includes(value);
    if (CONSUMED_PROPERTY_PATTERN.test(name) || isRedundant || property === assigneeProperty)
      continue;

    const label = name.charAt(0).toUpperCase() + name.slice(1);
    if (name === 'comment') item.comments.push({ body: value, authorName: '', createdAt: null });
    else if (type === 'binary') addWarning(item, 'attachments_omitted');
    else if (type === 'cal-address') addPersonExtra(item, label, readPerson(property)?.name);
    else addExtra(item, label, value);
  }
  for (const alarm of todo.getAllSubcomponents('valarm')) {
    addExtra(item, 'Reminder', getText(alarm, 'trigger'));
  }
}

function readTodo(todo, line, context) {
  const statusName = getText(todo, 'status').toUpperCase();
  const isComplete = todo.hasProperty('completed') || getText(todo, 'percent-complete') === '100';
  const parentProperty = todo
    .getAllProperties('related-to')
    .find((property) => /^parent$/i.test(property.getParameter('reltype') ?? 'parent'));
  const item = createItem({
    line,
    key: todo.hasProperty('recurrence-id') ? '' : getText(todo, 'uid'),
    parentKey: getRawValue(parentProperty),
    projectKey: getText(todo.parent, 'x-wr-calname'),
    title: getText(todo, 'summary'),
    notes: getText(todo, 'description'),
    status: STATUSES[statusName] ?? (isComplete && !statusName ? 'done' : 'open'),
    tags: todo.getAllProperties('categories').flatMap((property) => property.getValues()),
    assignee: readPerson(todo.getFirstProperty('attendee')),
    ...getPriority(Number(getText(todo, 'priority'))),
  });
  const readProperty = (name) => readDateProperty(item, todo, name, context);
  const due = readProperty('due');
  setSchedule(item, { start: readProperty('dtstart'), due });
  setRepeat(item, getText(todo, 'rrule'), due?.day);
  if (item.repeat && due?.instant) item.repeat.timeZone = due.timeZone;
  item.createdAt = readProperty('created')?.instant ?? null;
  if (item.status === 'done') item.completedAt = readProperty('completed')?.instant ?? null;
  if (statusName === 'CANCELLED') keepUnreadValue(item, 'cancelled', 'Status', 'Cancelled');
  addOtherProperties(item, todo);
  return { item, uid: getText(todo, 'uid'), occurrence: readProperty('recurrence-id') };
}

export function readICalendar(text, context) {
  const todoLines = text
    .split('\n')
    .flatMap((line, index) => (/^BEGIN:VTODO\s*$/i.test(line) ? [index + 1] : []));
  assertRowCount(todoLines.length);

  const calendars = parseCalendars(text);
  const listComponents = (name) =>
    calendars.flatMap((calendar) => calendar.getAllSubcomponents(name));
  const entries = listComponents('vtodo').map((todo, index) =>
    readTodo(todo, todoLines[index], context)
  );
  const eventCount = listComponents('vevent').length;
  if (entries.length === 0 && eventCount > 0) throw createFileRefusal('only_events');
  groupBy(entries, ({ uid }) => uid).forEach((series) =>
    skipOverriddenOccurrences(series, context)
  );

  return {
    format: 'icalendar',
    items: entries.map(({ item }) => item),
    warnings: eventCount > 0 ? [{ reason: 'events_omitted', value: String(eventCount) }] : [],
  };
}
