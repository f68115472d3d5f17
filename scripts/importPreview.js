// Prints what importing a file would create, with the server's readers and no server.
import fs from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { createInstance } from 'i18next';

import { isValidTimeZone } from '../domain/days.js';
import { Refusal } from '../domain/errors.js';
import { DATE_ORDERS } from '../domain/import/choices.js';
import { assertImportSize } from '../domain/import/limits.js';
import { planImport } from '../domain/import/planImport.js';
import { readFile } from '../functions/transfer/readFile.js';

const DATE_ORDER_OPTION = `--date-order ${DATE_ORDERS.join('|')}`;
const USAGE = `Usage: npm run -s import:preview -- FILE [${DATE_ORDER_OPTION}] [--time-zone ZONE]`;

const stringsUrl = new URL('../src/locales/en/transfer.json', import.meta.url);
const translate = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: JSON.parse(await fs.readFile(stringsUrl, 'utf8')) } },
  interpolation: { escapeValue: false },
});

function parseCommandLine() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' }, 'time-zone': { type: 'string', default: 'UTC' } },
  });
  const { 'date-order': dateOrder, 'time-zone': timeZone } = values;
  const isValidOrder = !dateOrder || DATE_ORDERS.includes(dateOrder);
  if (positionals.length !== 1 || !isValidOrder || !isValidTimeZone(timeZone))
    throw new Error(USAGE);
  // npm runs scripts in the package's directory, and names the caller's in INIT_CWD.
  return {
    filePath: path.resolve(process.env.INIT_CWD ?? '', positionals[0]),
    dateOrder,
    timeZone,
  };
}

async function previewFile({ filePath, dateOrder, timeZone }) {
  assertImportSize((await fs.stat(filePath)).size);
  const source = await readFile(await fs.readFile(filePath), {
    dateOrder,
    timeZone,
    now: Date.now(),
  });
  if (source.ambiguousDate && !dateOrder) {
    throw new Error(
      `${translate('errors.ambiguous_date', source.ambiguousDate)} Pass ${DATE_ORDER_OPTION}.`
    );
  }
  const { projects, warnings } = planImport(source, { fileName: path.basename(filePath) });
  return {
    tasks: projects.flatMap(({ name, tasks }) =>
      tasks.map(({ priority, blockerIndexes, ...fields }) => ({ ...fields, projectName: name }))
    ),
    warnings: warnings.map((warning) => ({
      ...warning,
      message: translate(`warnings.${warning.reason}`, { value: warning.value }),
    })),
  };
}

try {
  console.log(JSON.stringify(await previewFile(parseCommandLine()), null, 2));
} catch (error) {
  console.error(
    error instanceof Refusal ? translate(`errors.${error.reason}`, error.details) : error.message
  );
  process.exitCode = 1;
}
