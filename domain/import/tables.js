import { unescapeFormula } from '../csv.js';
import { addExtra } from './items.js';
import { findColumnField, findQuadrant, toKeyword } from './vocabulary.js';

export const HEADER_SEARCH_ROW_COUNT = 30;
const CONCLUSIVE_NAME_COUNT = 4;

const countFilledCells = (row) => row.cells.filter(Boolean).length;

/** Returns `{ line, cells }` with trimmed cells, or null for a row that has no content. */
export function createRow(line, rawCells) {
  const cells = rawCells.map((cell) => unescapeFormula(cell.trim()));
  const width = cells.findLastIndex(Boolean) + 1;
  return width > 0 ? { line, cells: cells.slice(0, width) } : null;
}

function getMedian(numbers) {
  return [...numbers].sort((a, b) => a - b)[Math.floor(numbers.length / 2)] ?? 0;
}

/** Known names also occur in a title above the table, and as values such as "Task" and "Done". */
function startsTable(row, previousRow, knownCount) {
  const cellCount = countFilledCells(row);
  const followsFullRow =
    previousRow?.line === row.line - 1 && countFilledCells(previousRow) >= cellCount;
  return (
    knownCount >= (followsFullRow ? Math.max(2, Math.min(cellCount, CONCLUSIVE_NAME_COUNT)) : 2)
  );
}

/** The row with the most known column names, or else the first row as full as a typical one. */
export function findHeader(rows) {
  const candidates = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const typicalCellCount = getMedian(candidates.map(countFilledCells));
  const firstFullIndex = candidates.findIndex((row) => countFilledCells(row) >= typicalCellCount);
  const knownCounts = candidates.map((row, index) => {
    const knownCount = new Set(row.cells.map(findColumnField).filter(Boolean)).size;
    const canBeHeader =
      index === firstFullIndex || startsTable(row, candidates[index - 1], knownCount);
    return canBeHeader ? knownCount : 0;
  });
  const knownCount = Math.max(0, ...knownCounts);
  return { index: knownCount > 0 ? knownCounts.indexOf(knownCount) : firstFullIndex, knownCount };
}

function listColumnNames(headerCells, rows) {
  const width = rows.reduce((max, row) => Math.max(max, row.cells.length), headerCells.length);
  const names = new Set();
  for (let index = 0; index < width; index += 1) {
    const name = headerCells[index] || `Column ${index + 1}`;
    names.add(names.has(name) ? `${name} (column ${index + 1})` : name);
  }
  return [...names];
}

function isLikelyHeader({ cells }, nextRow, knownCount) {
  if (knownCount > 1 || cells.some((cell) => findColumnField(cell) === 'title')) return true;
  const isValue = (cell, index) =>
    /^\d/.test(cell) || (findQuadrant(cell) && findQuadrant(nextRow?.cells[index] ?? ''));
  return cells.length > 1 && !cells.some(isValue);
}

function isTotalsRow({ cells }) {
  const [label, ...otherWords] = cells.filter((cell) => /\p{L}/u.test(cell));
  return /^(grand )?totals?:?$/i.test(label) && otherWords.length === 0;
}

/** Builds a table from non-empty `rows`. `options.hasHeader` overrides the detection. */
export function buildTable({ name, rows }, options) {
  const { index, knownCount } = findHeader(rows);
  const hasHeader = options.hasHeader ?? isLikelyHeader(rows[index], rows[index + 1], knownCount);
  const dataRows = hasHeader ? rows.slice(index + 1) : rows;
  const totalsRow = dataRows.slice(-1).find(isTotalsRow);
  return {
    name,
    columnNames: listColumnNames(hasHeader ? rows[index].cells : [], dataRows),
    rowsAboveHeader: hasHeader ? rows.slice(0, index) : [],
    rows: totalsRow ? dataRows.slice(0, -1) : dataRows,
    warnings: totalsRow ? [{ line: totalsRow.line, reason: 'totals_row' }] : [],
    hasHeader,
    isHeaderKnown: knownCount > 1,
  };
}

export function hasColumns(table, names) {
  const keywords = table.columnNames.map(toKeyword);
  return names.every((name) => keywords.includes(toKeyword(name)));
}

/**
 * Converts each row to `{ line, values, otherCells }`. `indexesByField` gives the column of each
 * key of `values` (-1 for none); `otherCells` has the remaining `[columnName, cell]` pairs.
 */
export function listRecords(table, indexesByField) {
  const fieldIndexes = Object.entries(indexesByField);
  const usedIndexes = new Set(Object.values(indexesByField));
  return table.rows.map(({ line, cells }) => ({
    line,
    values: Object.fromEntries(fieldIndexes.map(([field, index]) => [field, cells[index] ?? ''])),
    otherCells: cells
      .map((cell, index) => [table.columnNames[index], cell])
      .filter((_, index) => !usedIndexes.has(index)),
  }));
}

/** Like `listRecords`, with each field's column given by its name. */
export function listNamedRecords(table, namesByField) {
  const keywords = table.columnNames.map(toKeyword);
  const entries = Object.entries(namesByField).map(([field, name]) => [
    field,
    keywords.indexOf(toKeyword(name)),
  ]);
  return listRecords(table, Object.fromEntries(entries));
}

export function addOtherCells(item, record) {
  record.otherCells.forEach(([columnName, cell]) => addExtra(item, columnName, cell));
}
