import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { Refusal } from '../../domain/errors.js';
import { formatWallClock } from '../../domain/import/dates.js';
import {
  assertRowCount,
  assertUnpackedSize,
  assertWithinLimit,
  createFileRefusal,
  MAX_WORKBOOK_CELL_COUNT,
} from '../../domain/import/limits.js';
import { createRow, HEADER_SEARCH_ROW_COUNT } from '../../domain/import/tables.js';
import { measureSheet } from './measureSheet.js';

// Only a row whose last cell has a value ends this way, so the count is a lower bound.
const FILLED_ROW_END = '</c></row>';
const EXCEL_ROW_LIMIT = 1_048_576;
// The memory that an empty row takes.
const ROW_OVERHEAD_IN_CELLS = 8;

function listEntries(bytes) {
  const entries = [];
  unzipSync(bytes, {
    filter(entry) {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

const countFilledRows = (xml) => xml.split(FILLED_ROW_END).length - 1;

/** The parser allocates every cell between A1 and a sheet's furthest value. */
function countAllocatedCells(xml) {
  const { lastRow, lastFilledRow, lastFilledColumn } = measureSheet(xml);
  if (lastRow > EXCEL_ROW_LIMIT) throw createFileRefusal('damaged_workbook');
  return lastFilledRow * (lastFilledColumn + ROW_OVERHEAD_IN_CELLS);
}

/** Checks the limits before any XML is parsed. fflate never exceeds an entry's declared size. */
function assertWorkbookLimits(bytes) {
  const entries = listEntries(bytes);
  if (!entries.some(({ name }) => name === 'xl/workbook.xml'))
    throw createFileRefusal('zip_archive');
  assertUnpackedSize(entries.reduce((sum, entry) => sum + entry.originalSize, 0));

  const sheets = unzipSync(bytes, { filter: ({ name }) => name.startsWith('xl/worksheets/') });
  const sheetXmls = Object.values(sheets).map(({ buffer, byteOffset, length }) =>
    Buffer.from(buffer, byteOffset, length).toString('latin1')
  );
  const sumSheets = (getCount) => sheetXmls.reduce((sum, xml) => sum + getCount(xml), 0);
  assertRowCount(sumSheets((xml) => countFilledRows(xml) - HEADER_SEARCH_ROW_COUNT));
  assertWithinLimit(sumSheets(countAllocatedCells), MAX_WORKBOOK_CELL_COUNT, 'too_many_cells');
}

function formatCell(value) {
  if (value instanceof Date) return formatWallClock(value.getTime());
  return String(value ?? '').replace(/\r\n?/g, '\n');
}

/** The `{ name, rows }` of each sheet of an .xlsx file. */
export async function readWorkbook(bytes) {
  try {
    assertWorkbookLimits(bytes);
    const sheets = await readExcelFile(new Blob([bytes]));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((cells, index) => createRow(index + 1, cells.map(formatCell))).filter(Boolean),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : createFileRefusal('damaged_workbook');
  }
}
