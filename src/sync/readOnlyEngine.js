import { createServerCopy } from './serverCopy';
import { createSyncStatus } from './syncStatus';

/** The reading half of an engine, empty and only in memory. */
export function createReadOnlyEngine() {
  const copy = createServerCopy();
  return { view: copy, status: createSyncStatus(), getRow: copy.getRow, getRows: copy.getRows };
}
