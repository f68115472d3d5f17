import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/universal';

import { MAX_IMPORT_BYTES, MAX_ROW_COUNT, MAX_UNPACKED_BYTES } from '../../domain/import/limits.js';
import { planFile, planFirstTask, readFixture } from '../support/imports.js';

const parseRows = (text) => Papa.parse(text.trim(), { delimiter: ',' }).data;

async function writeWorkbook(rows) {
  const blob = await writeExcelFile(rows, { dateFormat: 'dd/mm/yyyy' }).toBlob();
  return blob.arrayBuffer();
}

const RESAVINGS = {
  semicolons: (text) => Papa.unparse(parseRows(text), { delimiter: ';' }),
  tabs: (text) => Papa.unparse(parseRows(text), { delimiter: '\t' }),
  'spaces after commas': (text) => Papa.unparse(parseRows(text), { delimiter: ', ', quotes: true }),
  'a separator hint': (text) => `sep=,\n${text}`,
  'a byte-order mark': (text) => `\uFEFF${text}`,
  'UTF-16': (text) => iconv.encode(text, 'utf-16'),
  'Windows-1252': (text) => iconv.encode(text, 'windows-1252'),
  'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
  'a title above the header': (text) => `Tasks\n\n${text}`,
  'empty rows': (text) => text.replaceAll('\n', '\n,,,\n\n'),
  'the .xlsx format': (text) => writeWorkbook(parseRows(text)),
};

describe.each(['todoist.csv', 'asana.csv', 'spreadsheet.csv'])('%s', (fileName) => {
  test.each(Object.entries(RESAVINGS))('gives the same result with %s', async (_name, resave) => {
    const text = readFixture(fileName);
    const { projects } = await planFile(await resave(text));
    expect(projects).toEqual((await planFile(text)).projects);
  });

  // The notes quote other columns' names as they are written.
  test('gives the same result, but for letter case, with a lower-case header', async () => {
    const text = readFixture(fileName);
    const serializeResult = async (content) =>
      JSON.stringify((await planFile(content)).projects).toLowerCase();
    const resavedText = text.replace(/.*/, (header) => header.toLowerCase());
    expect(await serializeResult(resavedText)).toBe(await serializeResult(text));
  });
});

test('a workbook’s cover sheet is reported, not imported', async () => {
  const bytes = await writeWorkbook([
    { sheet: 'About', data: [['Exported on Monday']] },
    { sheet: 'List', data: [['Task'], ['Plan']] },
  ]);
  expect(await planFile(bytes)).toMatchObject({
    tasks: [{ title: 'Plan' }],
    warnings: [{ reason: 'sheet_omitted', value: 'About' }],
  });
});

describe('rows above the header', () => {
  const TABLE = 'Task,Due,Notes\nPlan,2027-03-25,Soon';

  test.each([
    ['Call Kim\nBuy milk', ['Call Kim', 'Buy milk']],
    ['Owner,Kim', ['Owner, Kim']],
  ])('%j is reported', async (preamble, expectedValues) => {
    const { warnings } = await planFile(`${preamble}\n${TABLE}`);
    expect(warnings).toMatchObject(
      expectedValues.map((value, index) => ({ reason: 'above_header', line: index + 1, value }))
    );
  });

  test('a lone title is not reported', async () => {
    expect((await planFile(`Launch plan\n${TABLE}`)).warnings).toEqual([]);
  });

  test('TickTick’s preamble is not reported', async () => {
    const { warnings } = await planFile(readFixture('ticktick.csv'));
    expect(warnings.map(({ reason }) => reason)).not.toContain('above_header');
  });
});

describe('dates', () => {
  test.each([
    '25/03/2027',
    '3/25/27',
    '25.03.2027',
    '2027/3/25',
    '25 Mar 2027',
    '25-Mar-27',
    'March 25, 2027',
    'Thu 3/25/2027',
    'Thursday, 25 March 2027',
    '46471',
  ])('%s is 25 March', async (text) => {
    expect((await planFirstTask(`Title,Due\nPlan,"${text}"`)).dueDay).toBe('2027-03-25');
  });

  test.each(['3/25/2027 5:30 PM', '2027-03-25 17:30:00', '2027-03-26T03:00+05:30'])(
    '%s is 17:30 in New York',
    async (text) => {
      const task = await planFirstTask(`Title,Due\nPlan,${text}`, { timeZone: 'America/New_York' });
      expect(task.deadline).toBe(Date.parse('2027-03-25T21:30Z'));
    }
  );

  test('a workbook’s date cell keeps its day in any zone', async () => {
    const bytes = await writeWorkbook([
      ['Title', 'Due'],
      ['Plan', new Date('2027-03-04')],
    ]);
    expect((await planFirstTask(bytes, { timeZone: 'America/New_York' })).dueDay).toBe(
      '2027-03-04'
    );
  });

  test('one unambiguous date decides the order for the file', async () => {
    expect((await planFirstTask('Title,Due\nA,03/04/2027\nB,03/25/2027')).dueDay).toBe(
      '2027-03-04'
    );
  });

  test('the first ambiguous date is reported when none decides the order', async () => {
    const { source } = await planFile('Title,Due\nA,05/05/2027\nB,03/04/2027');
    expect(source.ambiguousDate).toEqual({ line: 3, value: '03/04/2027' });
  });

  test.each([
    ['day-first', '2027-04-03'],
    ['month-first', '2027-03-04'],
  ])('the answer %s gives %s', async (dateOrder, expectedDay) => {
    expect((await planFirstTask('Title,Due\nA,03/04/2027', { dateOrder })).dueDay).toBe(
      expectedDay
    );
  });
});

/** An archive whose central directory declares one byte more than the limit. */
function buildOversizedWorkbook() {
  const bytes = Buffer.from(
    zipSync({ 'xl/workbook.xml': Buffer.from('<workbook/>') }, { level: 0 })
  );
  const uncompressedSizeOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(MAX_UNPACKED_BYTES + 1, uncompressedSizeOffset);
  return bytes;
}

/** A workbook of one task, followed by the XML of one more row. */
async function buildWorkbookWithRow(rowXml) {
  const entries = unzipSync(new Uint8Array(await writeWorkbook([['Title'], ['Plan']])));
  const name = 'xl/worksheets/sheet1.xml';
  const xml = strFromU8(entries[name]).replace('</sheetData>', `${rowXml}</sheetData>`);
  return zipSync({ ...entries, [name]: strToU8(xml) });
}

test('a distant cell that has only formatting is ignored', async () => {
  const workbook = await buildWorkbookWithRow('<row r="9000"><c r="XFD9000" s="0"/></row>');
  expect((await planFile(workbook)).tasks).toMatchObject([{ title: 'Plan' }]);
});

test.each([
  ['too_many_cells', () => buildWorkbookWithRow('<row r="9000"><c r="XFD9000"><v>1</v></c></row>')],
  ['damaged_workbook', () => buildWorkbookWithRow('<row r="999999999"/>')],
  ['import_too_large', () => Buffer.alloc(MAX_IMPORT_BYTES + 1)],
  ['workbook_too_large', buildOversizedWorkbook],
  ['too_many_rows', () => `Title\n${'Plan\n'.repeat(MAX_ROW_COUNT + 1)}`],
  ['no_tasks', () => ''],
  ['no_tasks', () => 'Title,Due\n'],
  ['unbalanced_quote', () => 'Title,Notes\nA,"open\nB,b'],
  ['damaged_json', () => readFixture('trello.json').slice(0, 200)],
  ['damaged_calendar', () => readFixture('tasks.ics').slice(0, 200)],
  ['damaged_workbook', () => 'PK\x03\x04truncated'],
  ['unexpected_json', () => '{"cards":[7]}'],
  ['unknown_format', () => '{"rows":[]}'],
  ['unknown_format', () => '%PDF-1.7'],
  ['legacy_workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['zip_archive', () => zipSync({ 'Launch.csv': Buffer.from('Title') })],
  ['newer_export', () => '{"format":"fourmost","version":2}'],
  ['only_events', () => readFixture('tasks.ics').replaceAll('VTODO', 'VEVENT')],
])('a file is refused with the reason %s', async (reason, buildContent) => {
  await expect(planFile(await buildContent())).rejects.toMatchObject({ reason });
});
