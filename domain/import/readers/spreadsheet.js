import { DEFAULT_QUADRANT } from '../../tasks/quadrants.js';
import { COLUMN_FIELDS } from '../choices.js';
import { isAsanaTable, mapColumns } from '../columns.js';
import { readDate, readInstant, resolveDateOrder } from '../itemDates.js';
import {
  addExtra,
  createAssignee,
  createItem,
  keepUnreadValue,
  setSchedule,
  splitList,
} from '../items.js';
import { setRepeat } from '../repeats.js';
import { addOtherCells, listRecords } from '../tables.js';
import { findQuadrant, findStatus } from '../vocabulary.js';
import { readDependencyColumns } from './dependencyColumns.js';
import { parseListLine } from './lines.js';

const TASK_FIELDS = COLUMN_FIELDS.filter((field) => field !== 'extra');
const DATE_FIELDS = ['start', 'due', 'createdAt', 'completedAt'];
// Outlook writes "None" for an empty date.
const EMPTY_DATE_PATTERN = /^(none|n\/a|[-–—])$/i;

function clearEmptyDates(record) {
  const emptyFields = DATE_FIELDS.filter((field) => EMPTY_DATE_PATTERN.test(record.values[field]));
  const emptyValues = Object.fromEntries(emptyFields.map((field) => [field, '']));
  return { ...record, values: { ...record.values, ...emptyValues } };
}

function readCompletion(item, values, context) {
  const status = values.status ? findStatus(values.status) : undefined;
  item.status = status ?? (values.completedAt ? 'done' : 'open');
  if (item.status === 'done') {
    item.completedAt = readInstant(item, 'Completed', values.completedAt, context);
    if (!status) addExtra(item, 'Status', values.status);
    return;
  }
  addExtra(item, 'Completed', values.completedAt);
  if (status === 'in_progress' && /\d/.test(values.status))
    addExtra(item, 'Progress', values.status);
  if (values.status && !status) keepUnreadValue(item, 'unknown_status', 'Status', values.status);
}

function readTask(record, context) {
  const { line, values, sheetName } = record;
  const hasChecklistLines = /\n|^\[[ x]\]/.test(values.checklist);
  const item = createItem({
    line,
    key: values.key,
    parentKey: values.parent,
    projectKey: values.project || sheetName,
    title: values.title,
    notes: values.notes,
    priority: values.priority,
    quadrant: findQuadrant(values.priority) ?? DEFAULT_QUADRANT,
    assignee: createAssignee(values.assignee, values.assigneeEmail),
    tags: splitList(values.tags),
    checklist: values.checklist.split(hasChecklistLines ? '\n' : ';').map(parseListLine),
    comments: values.comments ? [{ body: values.comments, authorName: '', createdAt: null }] : [],
  });
  const due = readDate(item, 'Due', values.due, context);
  setSchedule(item, { due });
  item.startDate = readDate(item, 'Start', values.start, context)?.day ?? null;
  setRepeat(item, values.repeat, due?.day);
  item.createdAt = readInstant(item, 'Created', values.createdAt, context);
  readCompletion(item, values, context);
  if (!findQuadrant(values.priority)) addExtra(item, 'Priority', values.priority);
  addOtherCells(item, record);
  return item;
}

/** Asana lists every project of a task. The task goes into the one that has the most tasks. */
function selectAsanaProjects(items) {
  // A comma followed by a space is part of a name.
  const listProjectNames = (item) => item.projectKey.split(/,(?! )/).filter(Boolean);
  const taskCounts = new Map();
  for (const name of items.flatMap((item) => listProjectNames(item))) {
    taskCounts.set(name, (taskCounts.get(name) ?? 0) + 1);
  }
  for (const item of items) {
    const names = listProjectNames(item).sort((a, b) => taskCounts.get(b) - taskCounts.get(a));
    if (names.length > 1) addExtra(item, 'Projects', item.projectKey);
    item.projectKey = names[0] ?? '';
  }
}

function readSheet(table, sheetName, options) {
  const columns = mapColumns(table, options.columns);
  const findIndex = (field) => columns.find((column) => column.field === field)?.index ?? -1;
  const indexesByField = Object.fromEntries(TASK_FIELDS.map((field) => [field, findIndex(field)]));
  const guessedColumn = columns.length > 1 && columns.find((column) => column.isGuessed);
  return {
    columns,
    records: listRecords(table, indexesByField).map((record) => ({ ...record, sheetName })),
    warnings: guessedColumn ? [{ reason: 'title_column_guessed', value: guessedColumn.name }] : [],
  };
}

/** Reads Asana's export and any other `tables` through column mapping. Each table has rows. */
export function readSpreadsheet(tables, options) {
  const sheets = tables.map((table) =>
    readSheet(table, tables.length > 1 ? table.name : '', options)
  );
  const records = sheets.flatMap((sheet) => sheet.records).map(clearEmptyDates);
  const context = resolveDateOrder(records, DATE_FIELDS, options);
  const items = records.map((record) => readTask(record, context));
  readDependencyColumns(items, records);
  const isAsana = tables.every(isAsanaTable);
  if (isAsana) selectAsanaProjects(items);
  // People refer to a spreadsheet's tasks by their numbers, but not to Asana's.
  else items.forEach((item) => addExtra(item, 'Number', item.key));

  const columns = sheets.flatMap((sheet) => sheet.columns);
  return {
    format: isAsana ? 'asana' : 'spreadsheet',
    items,
    columns: [...new Map(columns.map((column) => [column.name, column])).values()],
    // Undefined when the header is beyond doubt.
    hasHeader: tables.some((table) => table.isHeaderKnown) ? undefined : tables[0].hasHeader,
    ambiguousDate: context.ambiguousDate,
    warnings: sheets.flatMap((sheet) => sheet.warnings),
  };
}
