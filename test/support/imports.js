import fs from 'node:fs';
import path from 'node:path';

import { planImport } from '../../domain/import/planImport.js';
import { readFile } from '../../functions/transfer/readFile.js';

export const NOW = Date.parse('2027-01-06T12:00Z');

export function readFixture(fileName) {
  return fs.readFileSync(path.join(__dirname, '../import/files', fileName), 'utf8');
}

/** Reads and plans `content`, a string or bytes, as the server does at NOW. */
export async function planFile(content, options) {
  const source = await readFile(Buffer.from(content), { now: NOW, timeZone: 'UTC', ...options });
  const plan = planImport(source, { fileName: 'Launch.csv', ...options });
  return { ...plan, source, tasks: plan.projects.flatMap((project) => project.tasks) };
}

export async function planFirstTask(content, options) {
  return (await planFile(content, options)).tasks[0];
}
