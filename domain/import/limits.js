import { Refusal } from '../errors.js';

const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_BYTES = 20 * MEGABYTE;
export const MAX_UNPACKED_BYTES = 200 * MEGABYTE;
export const MAX_ROW_COUNT = 20_000;
export const MAX_WORKBOOK_CELL_COUNT = 10_000_000;
export const MAX_COMMENT_COUNT = 100_000;
export const MAX_DEPENDENCY_COUNT = 100_000;
export const MAX_PROJECT_COUNT = 200;
export const MAX_TOTAL_TEXT_LENGTH = 50_000_000;

export function createFileRefusal(reason, details) {
  return new Refusal('invalid-argument', reason, details);
}

export function assertWithinLimit(value, limit, reason) {
  if (value > limit) throw createFileRefusal(reason, { limit });
}

export function assertImportSize(byteCount) {
  assertWithinLimit(byteCount / MEGABYTE, MAX_IMPORT_BYTES / MEGABYTE, 'import_too_large');
}

export function assertUnpackedSize(byteCount) {
  assertWithinLimit(byteCount / MEGABYTE, MAX_UNPACKED_BYTES / MEGABYTE, 'workbook_too_large');
}

export function assertRowCount(rowCount) {
  assertWithinLimit(rowCount, MAX_ROW_COUNT, 'too_many_rows');
}
