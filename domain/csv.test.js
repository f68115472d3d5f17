import Papa from 'papaparse';

import { formatCsv, unescapeFormula } from './csv.js';

const writeAndRead = (cell) => Papa.parse(formatCsv([[cell]]), { delimiter: ',' }).data[0][0];

test('starts with a byte order mark, so Excel decodes UTF-8', () => {
  expect(formatCsv([['Łódź', 2]])).toBe('\uFEFFŁódź,2\r\n');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\nsecond line'])(
  'escapes the formula %j',
  (cell) => {
    expect(writeAndRead(cell)).toBe(`'${cell}`);
  }
);

test.each(['=1+1', "'=1+1", "'quoted'", 'a, "b"\nc'])('unescapeFormula restores %j', (cell) => {
  expect(unescapeFormula(writeAndRead(cell))).toBe(cell);
});
