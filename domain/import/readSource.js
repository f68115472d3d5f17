import { BACKUP_FORMAT, BACKUP_VERSION } from '../export/backup.js';
import { parseDelimitedText } from './delimitedText.js';
import { assertRowCount, createFileRefusal } from './limits.js';
import { backupSchema, readBackup } from './readers/backup.js';
import { readICalendar } from './readers/iCalendar.js';
import { readSpreadsheet } from './readers/spreadsheet.js';
import { isTickTickPreamble, isTickTickTable, readTickTick } from './readers/tickTick.js';
import { isTodoistTable, readTodoist } from './readers/todoist.js';
import { readTrello, trelloBoardSchema } from './readers/trello.js';
import { buildTable } from './tables.js';
import { findColumnField } from './vocabulary.js';

// A source is `{ format, items }`, with any of `projects`, `warnings`, `columns`, `hasHeader` and
// `ambiguousDate`. `options` is `{ now, today, timeZone, cache }`, with any of the user's
// `dateOrder`, `columns` and `hasHeader`.

const CODE_FENCE_PATTERN = /^```\w*(\n.*\n)```\s*$/s;
const JSON_PATTERN = /^\s*(\/\/.*\n\s*)*(\{\s*["}]|\[\s*[{[])/;
const BINARY_OR_MARKUP_PATTERN = /[\x01-\x06]|^\s*(%PDF|<\?xml|<!doctype|<html|\{\\rtf)/i;

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw createFileRefusal('damaged_json');
  }
}

function validateJson(schema, value) {
  const { data, error } = schema.safeParse(value);
  if (error) throw createFileRefusal('unexpected_json', { path: error.issues[0].path.join('.') });
  return data;
}

function readJson(value, options) {
  if (value.format === BACKUP_FORMAT) {
    if (value.version > BACKUP_VERSION) throw createFileRefusal('newer_export');
    return readBackup(validateJson(backupSchema, value));
  }
  if (!Array.isArray(value.cards)) throw createFileRefusal('unknown_format');
  assertRowCount(value.cards.length);
  return readTrello(validateJson(trelloBoardSchema, value), options);
}

function readTables(tables, options) {
  assertRowCount(tables.reduce((sum, table) => sum + table.rows.length, 0));
  if (tables.length === 1 && isTodoistTable(tables[0])) return readTodoist(tables[0], options);
  if (tables.length === 1 && isTickTickTable(tables[0])) return readTickTick(tables[0], options);
  return readSpreadsheet(tables, options);
}

const hasTitleColumn = (table) =>
  table.columnNames.some((name) => findColumnField(name) === 'title');

/** A warning for each row above the header of `table`, except a lone title. */
function listPreambleWarnings(table) {
  const rows = table.rowsAboveHeader
    .filter((row) => !(isTickTickTable(table) && isTickTickPreamble(row)))
    .map(({ line, cells }) => ({ line, cells: cells.filter(Boolean) }));
  const isLoneTitle = rows.length === 1 && rows[0].cells.length === 1;
  if (isLoneTitle) return [];
  return rows.map(({ line, cells }) => ({ line, reason: 'above_header', value: cells.join(', ') }));
}

/** Reads `sheets` (`{ name, rows }`) in the format that their columns indicate. */
export function readSheets(sheets, options) {
  const allTables = sheets
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => buildTable(sheet, options));
  const tables = allTables.filter((table) => table.rows.length > 0);
  if (tables.length === 0) throw createFileRefusal('no_tasks');

  // Beside a sheet of tasks, one without a title column is a cover page or a legend.
  const taskTables = tables.some(hasTitleColumn) ? tables.filter(hasTitleColumn) : tables;
  const source = readTables(taskTables, options);
  const tableWarnings = allTables.flatMap((table) => {
    const isOmitted = table.rows.length > 0 && !taskTables.includes(table);
    return isOmitted
      ? [{ reason: 'sheet_omitted', value: table.name }]
      : [...listPreambleWarnings(table), ...table.warnings];
  });
  return { ...source, warnings: [...tableWarnings, ...(source.warnings ?? [])] };
}

/** Reads a text file in the format that its content indicates. */
export function readText(rawText, options) {
  const text = rawText
    .replace(/\r\n?/g, '\n')
    .replaceAll('\0', '')
    .replace(CODE_FENCE_PATTERN, '$1');
  if (JSON_PATTERN.test(text)) return readJson(parseJson(text), options);
  if (/^\s*BEGIN:VCALENDAR/i.test(text)) return readICalendar(text, options);
  if (BINARY_OR_MARKUP_PATTERN.test(text.slice(0, 1000))) throw createFileRefusal('unknown_format');
  return readSheets([{ name: '', rows: parseDelimitedText(text.normalize()) }], options);
}
