import { MAX_PROJECT_COUNT } from './limits.js';
import { hasColumns } from './tables.js';
import { findColumnField, toKeyword } from './vocabulary.js';

// These yield to a more specific name for the same field, as "Date" does to "Due date".
const VAGUE_NAMES = [
  'name',
  'summary',
  'content',
  'item',
  'action',
  'date',
  'datum',
  'progress',
  '%complete',
  'state',
  'category',
];

export const isAsanaTable = (table) =>
  hasColumns(table, ['Name', 'Completed At', 'Section/Column']);

const isVague = ({ name }) => VAGUE_NAMES.includes(toKeyword(name));

function guessField({ name, cells }, table) {
  const field = findColumnField(name);
  // In Asana, a Status column is the task's health, such as "On track".
  if (field === 'status' && isAsanaTable(table)) return 'extra';
  // A column named "Completed" holds either a yes or a date.
  if (field === 'status' && /\d{4}|\d[-/.]\d+[-/.]\d/.test(cells[0])) return 'completedAt';
  if (field === 'project' && new Set(cells).size >= MAX_PROJECT_COUNT) return 'extra';
  return field ?? 'extra';
}

/**
 * Returns `{ name, index, example, field, isGuessed }` for each column of `table` that has values.
 * `chosenColumns` (`{ name, field }`) override the fields that the names suggest.
 */
export function mapColumns(table, chosenColumns = []) {
  const chosenFields = new Map(chosenColumns.map(({ name, field }) => [name, field]));
  const columns = table.columnNames.flatMap((name, index) => {
    const cells = table.rows.map((row) => row.cells[index]).filter(Boolean);
    if (cells.length === 0) return [];
    const field = chosenFields.get(name) ?? guessField({ name, cells }, table);
    return [{ name, index, example: cells[0], field }];
  });

  const usedFields = new Set();
  for (const column of [...columns].sort((a, b) => isVague(a) - isVague(b))) {
    if (usedFields.has(column.field)) column.field = 'extra';
    usedFields.add(column.field);
  }
  if (usedFields.has('title')) return columns;

  const textColumn = columns.find(
    ({ name, field, example }) =>
      field === 'extra' && !chosenFields.has(name) && /\p{L}/u.test(example)
  );
  return columns.map((column) =>
    column === textColumn ? { ...column, field: 'title', isGuessed: true } : column
  );
}
