import { DAY_MS, toDay, toTime } from '../../days.js';
import { parseTimeZone } from '../dates.js';
import { readDate, readInstant, resolveDateOrder } from '../itemDates.js';
import { createItem, keepUnreadValue, setSchedule, splitList } from '../items.js';
import { setRepeat } from '../repeats.js';
import { addOtherCells, hasColumns, listNamedRecords } from '../tables.js';
import { toKeyword } from '../vocabulary.js';

const COLUMNS = {
  list: 'List Name',
  title: 'Title',
  tags: 'Tags',
  content: 'Content',
  start: 'Start Date',
  due: 'Due Date',
  repeat: 'Repeat',
  priority: 'Priority',
  status: 'Status',
  createdAt: 'Created Time',
  completedAt: 'Completed Time',
  timeZone: 'Timezone',
  isAllDay: 'Is All Day',
  key: 'taskId',
  parentKey: 'parentId',
  // Display settings, listed so that they stay out of the notes.
  kind: 'Kind',
  isChecklist: 'Is Check list',
  isFloating: 'Is Floating',
  order: 'Order',
  columnOrder: 'Column Order',
  viewMode: 'View Mode',
};
const PRIORITIES = {
  5: { priority: 'High', quadrant: 1 },
  3: { priority: 'Medium', quadrant: 2 },
  1: { priority: 'Low', quadrant: 3 },
  0: { priority: '', quadrant: 4 },
};
const STATUSES = { 0: 'open', 1: 'done', 2: 'done' };
const CHECKLIST_LINE_PATTERN = /^([▫▪])\uFE0F?(.*)\n?/gm;

export const isTickTickTable = (table) => hasColumns(table, ['List Name', 'Title', 'Is All Day']);

/** A backup starts with its date, its version and a legend of statuses. */
export const isTickTickPreamble = ({ cells }) => /^(Date|Version|Status):/.test(cells[0]);

/** An all-day date is a local midnight written in UTC, in a zone that the row may not name. */
function findAllDayDate(instant, rowZone, userZone) {
  const isMidnightIn = (zone) => zone && toTime(instant, zone) === '00:00';
  const zone = [rowZone, userZone, 'UTC'].find(isMidnightIn) ?? rowZone;
  return zone ? toDay(instant, zone) : toDay(instant + DAY_MS / 2, 'UTC');
}

function readDates(item, values, context) {
  const utcContext = { ...context, timeZone: 'UTC' };
  const rowZone = parseTimeZone(values.timeZone);

  function readLocalDate(label, text) {
    const date = readDate(item, label, text, utcContext);
    if (!date?.instant) return date;
    return toKeyword(values.isAllDay) === 'true'
      ? { day: findAllDayDate(date.instant, rowZone, context.timeZone), instant: null }
      : { day: toDay(date.instant, rowZone ?? context.timeZone), instant: date.instant };
  }

  const due = readLocalDate('Due', values.due);
  setSchedule(item, { start: readLocalDate('Start', values.start), due });
  setRepeat(item, values.repeat, due?.day);
  item.createdAt = readInstant(item, 'Created', values.createdAt, utcContext);
  if (item.status === 'done') {
    item.completedAt = readInstant(item, 'Completed', values.completedAt, utcContext);
  }
}

function readTask(record, context) {
  const { line, values } = record;
  const priority = PRIORITIES[Number(values.priority)];
  const status = STATUSES[Number(values.status)];
  const checklistLines = [...values.content.matchAll(CHECKLIST_LINE_PATTERN)];
  const item = createItem({
    line,
    key: values.key,
    parentKey: values.parentKey,
    projectKey: values.list,
    title: values.title,
    notes: values.content.replace(CHECKLIST_LINE_PATTERN, '').trim(),
    checklist: checklistLines.map(([, mark, text]) => ({ text, done: mark === '▪' })),
    tags: splitList(values.tags),
    status: status ?? 'open',
    ...(priority ?? PRIORITIES[0]),
  });
  if (!priority) keepUnreadValue(item, 'unknown_value', 'Priority', values.priority);
  if (!status) keepUnreadValue(item, 'unknown_status', 'Status', values.status);
  readDates(item, values, context);
  addOtherCells(item, record);
  return item;
}

export function readTickTick(table, options) {
  const records = listNamedRecords(table, COLUMNS);
  const context = resolveDateOrder(records, ['start', 'due', 'createdAt', 'completedAt'], options);
  const items = records.map((record) => readTask(record, context));
  return { format: 'ticktick', items, ambiguousDate: context.ambiguousDate };
}
