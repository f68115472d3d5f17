const ROW_TAG = /row\b[^<>]*?\sr=["'](?<rowNumber>[^"'<>]*)/;
// The start tag of a cell that neither closes itself nor is directly followed by its end tag.
const FILLED_CELL_TAG = /c\b[^<>]*?\sr=["'](?<columnLetters>[A-Z]+)\d[^<>/]{0,200}>(?!<\/)/;
const TAG_PATTERN = new RegExp(`<(?:\\w+:)?(?:${ROW_TAG.source}|${FILLED_CELL_TAG.source})`, 'g');

const toColumnNumber = (letters) =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

/**
 * Scans a worksheet's `xml` without parsing it. `lastRow` also counts rows that have only
 * formatting; the other results count only cells with content.
 */
export function measureSheet(xml) {
  const size = { lastRow: 0, lastFilledRow: 0, lastFilledColumn: 0 };
  for (const match of xml.matchAll(TAG_PATTERN)) {
    const { rowNumber, columnLetters } = match.groups;
    if (columnLetters) {
      size.lastFilledRow = size.lastRow;
      size.lastFilledColumn = Math.max(size.lastFilledColumn, toColumnNumber(columnLetters));
    } else {
      size.lastRow = Math.max(size.lastRow, Number(rowNumber) || 0);
    }
  }
  return size;
}
