import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { taskFieldsSchema } from '../../domain/changes/changeSchema.js';
import { Refusal } from '../../domain/errors.js';
import { buildRows } from '../../domain/import/buildRows.js';
import { planImport } from '../../domain/import/planImport.js';
import { getCopyFields } from '../../domain/tasks/copyTask.js';
import { readFile } from '../../functions/transfer/readFile.js';
import { assertProperty, generateText } from '../support/fuzz.js';

const NOW = Date.parse('2027-01-07T09:00Z');
const RUN_COUNT = 30;
const FILE_DIRECTORY = path.join(__dirname, '../import/files');
const PROJECT = { id: 'launch', members: {} };

const FRAGMENTS = [
  ...[',', ';', '"', ':', '=', '{', '[', 'null', 'true', '-1', '0', '1e999', '99999'],
  ...['31/02/2027', '0000-00-00', '24:00', '+99:99', 'Mars/Olympus', 'every 0 days', 'END:VTODO'],
];

const mutations = fc.array(fc.tuple(fc.noBias(fc.nat()), generateText(FRAGMENTS, 2)), {
  minLength: 1,
  maxLength: 4,
});

/** Replaces words and punctuation marks of `text`, as `[index, replacement]` pairs say. */
function mutateText(text, replacements) {
  const tokens = text.match(/\w+|\W/g);
  for (const [index, replacement] of replacements)
    tokens[index % tokens.length] = replacement.trim();
  return tokens.join('');
}

/** Resolves to the tasks that importing `text` stores: none if the file is refused. */
async function importTasks(text) {
  try {
    const source = await readFile(Buffer.from(text), { now: NOW, timeZone: 'Europe/Berlin' });
    const context = { project: PROJECT, user: { id: 'kim' }, idPrefix: 'task', now: NOW };
    const rows = planImport(source, {}).projects.flatMap((project) => buildRows(project, context));
    return rows.map(({ task }) => task);
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

function listIssues(task) {
  const { projectId: _projectId, ...fields } = getCopyFields(task, PROJECT, NOW);
  return taskFieldsSchema.safeParse(fields).error?.issues ?? [];
}

test.each(readdirSync(FILE_DIRECTORY))(
  'a damaged %s gives valid tasks or a refusal',
  (fileName) => {
    const text = readFileSync(path.join(FILE_DIRECTORY, fileName), 'utf8');
    const property = fc.asyncProperty(mutations, async (replacements) => {
      const tasks = await importTasks(mutateText(text, replacements));
      expect(tasks.flatMap(listIssues)).toEqual([]);
    });
    return assertProperty(property, RUN_COUNT);
  }
);
