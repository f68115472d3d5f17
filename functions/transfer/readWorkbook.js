import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { Refusal } from '../../domain/errors.js';
import { formatWallClock } from '../../domain/import/dates.js';
import {
  assertRowCount,
  assertUnpackedSize,
  createFileRefusal,
} from '../../domain/import/limits.js';
import { createRow, HEADER_SEARCH_ROW_COUNT } from '../../domain/import/tables.js';

// Only a row whose last cell has a value ends this way, so the count is a lower bound.
const FILLED_ROW_END = '</c></row>';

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

function countFilledRows(sheetBytes) {
  const xml = Buffer.from(sheetBytes.buffer, sheetBytes.byteOffset, sheetBytes.length);
  let rowCount = 0;
  let index = xml.indexOf(FILLED_ROW_END);
  while (index !== -1) {
    rowCount += 1;
    index = xml.indexOf(FILLED_ROW_END, index + 1);
  }
  return rowCount;
}

/** Checks the limits before any XML is parsed. fflate never exceeds an entry's declared size. */
function assertWorkbookLimits(bytes) {
  const entries = listEntries(bytes);
  if (!entries.some(({ name }) => name === 'xl/workbook.xml'))
    throw createFileRefusal('zip_archive');
  assertUnpackedSize(entries.reduce((sum, entry) => sum + entry.originalSize, 0));

  const sheets = unzipSync(bytes, { filter: ({ name }) => name.startsWith('xl/worksheets/') });
  const rowCounts = Object.values(sheets).map(
    (sheet) => countFilledRows(sheet) - HEADER_SEARCH_ROW_COUNT
  );
  assertRowCount(rowCounts.reduce((sum, rowCount) => sum + rowCount, 0));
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
