import Papa from 'papaparse';

// Excel decodes a CSV file as UTF-8 only when it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's default pattern does not match multi-line cells. Leading apostrophes are part of the match
// so that unescapeFormula is an exact inverse.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Serializes `rows` (arrays of cells) to CSV in which a spreadsheet evaluates no cell. */
export function formatCsv(rows) {
  return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Removes the apostrophe that formatCsv prepends to a formula-like `cell`. */
export function unescapeFormula(cell) {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
