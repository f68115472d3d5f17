import { isUtf8 } from 'node:buffer';

import iconv from 'iconv-lite';

import { toDay } from '../../domain/days.js';
import { assertImportSize, createFileRefusal } from '../../domain/import/limits.js';
import { readSheets, readText } from '../../domain/import/readSource.js';

const ZIP_SIGNATURE = '504b0304';
// The container of .xls files and of password-protected workbooks.
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const UTF_16_SIGNATURE_PATTERN = /^(fffe|feff)/;

/** Reads a file's `bytes` into a source (see domain/import/readSource.js), or throws a Refusal. */
export async function readFile(bytes, readOptions) {
  assertImportSize(bytes.length);
  const options = {
    ...readOptions,
    today: toDay(readOptions.now, readOptions.timeZone),
    cache: new Map(),
  };
  const signature = bytes.toString('hex', 0, 4);

  if (signature === COMPOUND_FILE_SIGNATURE) throw createFileRefusal('legacy_workbook');
  if (signature === ZIP_SIGNATURE) {
    const { readWorkbook } = await import('./readWorkbook.js');
    return readSheets(await readWorkbook(bytes), options);
  }
  const legacyEncoding = UTF_16_SIGNATURE_PATTERN.test(signature) ? 'utf-16' : 'windows-1252';
  return readText(iconv.decode(bytes, isUtf8(bytes) ? 'utf-8' : legacyEncoding), options);
}
