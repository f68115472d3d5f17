import { getDayOfMonth } from '../../days.js';
import { resolveSchedule } from '../../quickAdd/schedule.js';
import { getNextRepeatDay } from '../../repeats/repeatDays.js';
import { parseDate, parseTimeZone, splitTime } from '../dates.js';
import { parseOnce, readDate, readInstant, resolveDateOrder } from '../itemDates.js';
import {
  addExtra,
  addPersonExtra,
  createAssignee,
  createItem,
  keepUnreadValue,
  setSchedule,
} from '../items.js';
import { parseRepeatPhrase } from '../repeats.js';
import { addOtherCells, hasColumns, listNamedRecords } from '../tables.js';
import { toKeyword } from '../vocabulary.js';

const COLUMNS = {
  type: 'TYPE',
  content: 'CONTENT',
  description: 'DESCRIPTION',
  priority: 'PRIORITY',
  indent: 'INDENT',
  author: 'AUTHOR',
  responsible: 'RESPONSIBLE',
  date: 'DATE',
  dateLanguage: 'DATE_LANG',
  timeZone: 'TIMEZONE',
  duration: 'DURATION',
  durationUnit: 'DURATION_UNIT',
  deadline: 'DEADLINE',
  deadlineLanguage: 'DEADLINE_LANG',
  isCollapsed: 'IS_COLLAPSED',
};
// "every 14 Mar" and "every Mar 14" repeat yearly.
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const YEARLY_PATTERN = new RegExp(`^every (?=\\d\\d?(?:st|nd|rd|th)? ${MONTH}|${MONTH} \\d)`, 'i');
const LABEL_PATTERN = /(?:^|\s)@([\p{L}\p{N}_/-]+)(?=\s|$)/gu;
// `[text](url)`, whose text can contain brackets and whose URL can contain parentheses.
const LINK_PATTERN =
  /\[((?:[^[\]]|\[[^[\]]*\])*)\]\(([a-z][\w+-]*[:.](?:[^()\s]|\([^()\s]*\))+)\)/gi;

export const isTodoistTable = (table) =>
  hasColumns(table, ['TYPE', 'CONTENT']) || hasColumns(table, ['CONTENT', 'INDENT']);

const removeUserId = (person) => person.replace(/ \(\d+\)$/, '');

/** The repeat and first deadline of a text such as "every Friday at 2pm", or null. */
function parseRecurringDate(text, context) {
  const fullText = text.replace(/^ev\b/i, 'every').replace(YEARLY_PATTERN, 'every year from ');
  const phrase = parseRepeatPhrase(fullText);
  if (!phrase) return null;
  const { dateText, time } = splitTime(phrase.remainder);
  const firstDate = dateText ? parseDate(dateText.replace(/^(starting|from) /i, ''), context) : {};
  if (!firstDate) return null;
  const hasPassedThisYear =
    phrase.repeat.unit === 'year' && firstDate.isYearAssumed && firstDate.day < context.today;
  const day = hasPassedThisYear
    ? getNextRepeatDay(phrase.repeat, firstDate.day, getDayOfMonth(firstDate.day))
    : firstDate.day;
  return resolveSchedule({ day, time }, phrase, context);
}

function readSchedule(item, values, context) {
  const recurringFields = parseOnce(parseRecurringDate, values.date, context);
  if (recurringFields) {
    Object.assign(item, recurringFields);
    addExtra(item, 'Deadline', values.deadline);
    return;
  }
  const date = readDate(item, 'Date', values.date, context);
  const deadlineContext = { ...context, language: values.deadlineLanguage };
  const deadline = readDate(item, 'Deadline', values.deadline, deadlineContext);
  setSchedule(item, deadline ? { start: date, due: deadline } : { due: date });
  // A start date has no time of day.
  if (deadline && date?.instant) addExtra(item, 'Date', values.date);
}

function getTitle(content) {
  const title = content
    .replace(LABEL_PATTERN, '')
    .replace(LINK_PATTERN, (_, text, url) => text || url);
  // A leading asterisk marks a task that has no checkbox.
  return title.replace(/^\* /, '');
}

function readTask({ line, values }, context) {
  const priority = Number(values.priority);
  const item = createItem({
    line,
    key: String(line),
    title: getTitle(values.content),
    notes: values.description,
    tags: [...values.content.matchAll(LABEL_PATTERN)].map(([, label]) => label),
    assignee: createAssignee(removeUserId(values.responsible)),
    ...([1, 2, 3].includes(priority) && { priority: `Priority ${priority}`, quadrant: priority }),
  });
  for (const [, , url] of values.content.matchAll(LINK_PATTERN)) addExtra(item, 'Link', url);
  if (![0, 1, 2, 3, 4].includes(priority)) {
    keepUnreadValue(item, 'unknown_value', 'Priority', values.priority);
  }
  readSchedule(item, values, context);
  if (values.duration) addExtra(item, 'Duration', `${values.duration} ${values.durationUnit}`);
  return item;
}

function addComment(item, values, context) {
  const createdAt = readInstant(item, 'Comment date', values.date, context);
  item.comments.push({ body: values.content, authorName: removeUserId(values.author), createdAt });
}

export function readTodoist(table, options) {
  const records = listNamedRecords(table, COLUMNS);
  const fileContext = resolveDateOrder(records, ['date', 'deadline'], options);
  const authors = new Set(records.map(({ values }) => values.author).filter(Boolean));
  const items = [];
  let section = '';
  let ancestors = [];

  for (const record of records) {
    const { values } = record;
    const type = toKeyword(values.type);
    const timeZone = parseTimeZone(values.timeZone) ?? options.timeZone;
    const context = { ...fileContext, timeZone, language: values.dateLanguage.toLowerCase() };

    if (type === 'section') {
      section = [values.content, values.description].filter(Boolean).join(': ');
      ancestors = [];
    } else if (type === 'note' && items.length > 0) {
      addComment(items.at(-1), values, context);
    } else if (type !== 'meta') {
      const item = readTask(record, context);
      const indent = Number(values.indent) || 1;
      ancestors = ancestors.filter((ancestor) => ancestor.indent < indent);
      item.parentKey = ancestors.at(-1)?.key ?? '';
      ancestors.push({ indent, key: item.key });
      if (type && type !== 'task') keepUnreadValue(item, 'unknown_value', 'Type', values.type);
      if (!item.parentKey) addExtra(item, 'Section', section);
      if (authors.size > 1) addPersonExtra(item, 'Created by', removeUserId(values.author));
      addOtherCells(item, record);
      items.push(item);
    }
  }
  return { format: 'todoist', items, ambiguousDate: fileContext.ambiguousDate };
}
