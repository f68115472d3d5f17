import Papa from 'papaparse';

import { assertRowCount, createFileRefusal } from './limits.js';
import { HEADER_SEARCH_ROW_COUNT, createRow, findHeader } from './tables.js';

const DELIMITER_SAMPLE_LENGTH = 100_000;
// The first wins a tie, so a list with one column keeps its commas.
const DELIMITERS = ['\t', ',', ';', '|'];
// A cell such as `"Big" idea` shows that its file, like Google Sheets' TSV, does not quote cells.
const UNQUOTED_TSV_PATTERN = /(^|\t)"[^"\t\n]+" *[^"\t\n ]/m;
const DELIMITER_HINT_PATTERN = /^"?sep=.?"?$/im;

/** Papa takes a quote as text when a space precedes it, as in `a, "b, c"`. */
function trimQuotedFields(text, delimiter) {
  const quotedField = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*") *(?=[${delimiter}]|$)`,
    'gm'
  );
  return text.replace(quotedField, '$1$2');
}

function parseWithDelimiter(text, delimiter, options) {
  const isUnquoted = delimiter === '\t' && UNQUOTED_TSV_PATTERN.test(text);
  // Papa's fastMode reads quotes as text.
  if (isUnquoted) return Papa.parse(text, { ...options, delimiter, fastMode: true });
  return Papa.parse(trimQuotedFields(text, delimiter), { ...options, delimiter });
}

// Papa's own detection is misled by a title or preamble above the header.
function chooseDelimiter(text) {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = parseWithDelimiter(sample, delimiter, { preview: HEADER_SEARCH_ROW_COUNT });
    const rows = data.map((cells, index) => createRow(index + 1, cells)).filter(Boolean);
    const { index, knownCount } = findHeader(rows);
    const widths = rows.slice(index).map(({ line }) => data[line - 1].length);
    const isConsistent = knownCount > 0 || widths.every((width) => width === widths[0]);
    return { delimiter, knownCount, width: isConsistent ? widths[0] : 0 };
  });
  return candidates.sort((a, b) => b.knownCount - a.knownCount || b.width - a.width)[0].delimiter;
}

/** The rows of CSV or TSV `text`, whose lines end in '\n'. */
export function parseDelimitedText(fullText) {
  const text = fullText.replace(DELIMITER_HINT_PATTERN, (hint, index) => (index === 0 ? '' : hint));
  const rows = [];
  let line = 1;
  parseWithDelimiter(text, chooseDelimiter(text), {
    newline: '\n',
    step({ data: cells, errors }) {
      // An unbalanced quote would merge the rows after it into one cell.
      if (errors.length > 0) throw createFileRefusal('unbalanced_quote', { line });
      const row = createRow(line, cells);
      if (row) rows.push(row);
      assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
      line += cells.join('').split('\n').length;
    },
  });
  return rows;
}
