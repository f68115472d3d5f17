import { readdirSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/universal';

import { taskFieldsSchema } from '../../domain/changes/changeSchema.js';
import { Refusal } from '../../domain/errors.js';
import { buildRows } from '../../domain/import/buildRows.js';
import { planImport } from '../../domain/import/planImport.js';
import { readLines } from '../../domain/import/readers/lines.js';
import { MAX_COMMENT_LENGTH } from '../../domain/limits.js';
import { createRequiredTextSchema } from '../../domain/schemas.js';
import { getCopyFields } from '../../domain/tasks/copyTask.js';
import { readFile } from '../../functions/transfer/readFile.js';
import BACKUP from '../releasedData/format1/backup.json';
import { assertProperty, generateText, notesText } from '../support/fuzz.js';
import { readFixture } from '../support/imports.js';

const NOW = Date.parse('2027-01-07T09:00Z');
const RUN_COUNT = 30;
const PROJECT = { id: 'launch', members: {} };
const ROW_CONTEXT = { project: PROJECT, user: { id: 'kim' }, importId: 'file', idPrefix: 'task' };

const FRAGMENTS = [
  ...[',', ';', '"', ':', '=', '{', '[', 'null', 'true', '-1', '0', '1e999', '99999'],
  ...['31/02/2027', '0000-00-00', '24:00', '+99:99', 'Mars/Olympus', 'every 0 days', 'END:VTODO'],
];
const WORKBOOK_ROWS = [
  ['Title', 'Due', 'Priority', 'Done', 'Blocked by'],
  ['Plan', { value: new Date('2027-03-05'), format: 'yyyy-mm-dd' }, 1, true],
  ['Ship', { value: new Date('2027-03-25T14:30Z'), format: 'd/m/yy h:mm' }, 'Low', false, 'Plan'],
];

const commentBodySchema = createRequiredTextSchema(MAX_COMMENT_LENGTH);
const fragment = generateText(FRAGMENTS, 2).map((text) => text.trim());
const jsonValue = fc.oneof(fragment, fc.constantFrom(undefined, null, true, 0, -1, 1e300, [], {}));

/** Lists of `[index, replacement]`. */
const generateMutations = (replacement, maxLength) =>
  fc.array(fc.tuple(fc.noBias(fc.nat()), replacement), { minLength: 1, maxLength });

function applyMutations(list, mutations) {
  for (const [index, replacement] of mutations) list[index % list.length] = replacement;
  return list;
}

/** Replaces words and punctuation marks of `text`. */
const mutateText = (text, mutations) => applyMutations(text.match(/\w+|\W/g), mutations).join('');

/** Replaces or removes values at any depth. The result is still JSON, so it reaches the reader. */
function mutateJson(root, mutations) {
  const values = [];
  JSON.stringify(root, (_key, value) => {
    values.push(value);
    return value;
  });
  const replacements = new Map(mutations.map(([index, value]) => [index % values.length, value]));
  let valueIndex = -1;
  return JSON.stringify(root, (_key, value) => {
    valueIndex += 1;
    return valueIndex > 0 && replacements.has(valueIndex) ? replacements.get(valueIndex) : value;
  });
}

/** Resolves to the rows that importing the result of `readSource()` stores: none for a refusal. */
async function importRows(readSource) {
  try {
    const { projects } = planImport(await readSource(), { canLink: true });
    return projects.flatMap((project) => buildRows(project, { ...ROW_CONTEXT, now: NOW }));
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

function listIssues({ task, comments }) {
  const { projectId: _projectId, ...fields } = getCopyFields(task, PROJECT, NOW);
  return [
    taskFieldsSchema.safeParse({ ...fields, status: task.status }),
    ...comments.map(({ body }) => commentBodySchema.safeParse(body)),
  ].flatMap(({ error }) => error?.issues ?? []);
}

function assertValidImport(arbitrary, readSource) {
  const property = fc.asyncProperty(arbitrary, async (input) => {
    const rows = await importRows(() => readSource(input));
    expect(rows.flatMap(listIssues)).toEqual([]);
    // Firestore rejects undefined, and a device stores NaN as null.
    expect(JSON.parse(JSON.stringify(rows))).toStrictEqual(rows);
  });
  return assertProperty(property, RUN_COUNT);
}

async function buildWorkbookEntries() {
  const blob = await writeExcelFile(WORKBOOK_ROWS).toBlob();
  return unzipSync(new Uint8Array(await blob.arrayBuffer()));
}

const readContent = (content) =>
  readFile(Buffer.from(content), { now: NOW, timeZone: 'Europe/Berlin' });

describe('an import gives valid rows or a refusal', () => {
  test.each(readdirSync(path.join(__dirname, '../import/files')))('for a damaged %s', (fileName) =>
    assertValidImport(generateMutations(fragment, 4), (mutations) =>
      readContent(mutateText(readFixture(fileName), mutations))
    )
  );

  test.each([
    ['Fourmost', BACKUP],
    ['Trello', JSON.parse(readFixture('trello.json'))],
  ])('for a %s export with unexpected values', (_format, root) =>
    assertValidImport(generateMutations(jsonValue, 2), (mutations) =>
      readContent(mutateJson(root, mutations))
    )
  );

  test('for a workbook with damaged bytes', async () => {
    const bytes = zipSync(await buildWorkbookEntries(), { mtime: NOW });
    await assertValidImport(generateMutations(fc.nat(255), 2), (mutations) =>
      readContent(applyMutations([...bytes], mutations))
    );
  });

  test.each(['xl/worksheets/sheet1.xml', 'xl/sharedStrings.xml', 'xl/styles.xml'])(
    'for a workbook with a damaged %s',
    async (entryName) => {
      const entries = await buildWorkbookEntries();
      await assertValidImport(generateMutations(fragment, 1), (mutations) => {
        const xml = mutateText(strFromU8(entries[entryName]), mutations);
        return readContent(zipSync({ ...entries, [entryName]: strToU8(xml) }));
      });
    }
  );

  test('for pasted lines', () => assertValidImport(notesText, readLines));
});
