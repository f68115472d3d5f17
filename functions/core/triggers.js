import { onDocumentWritten } from 'firebase-functions/firestore';

import { toRow } from './database.js';

/** Calls `handleWrite({ before, after })` at least once for each write, in any order. */
export function onRowWritten(document, handleWrite) {
  return onDocumentWritten({ document, retry: true }, ({ data }) =>
    handleWrite({ before: toRow(data.before), after: toRow(data.after) })
  );
}

export function onRowUpdated(document, handleUpdate) {
  return onRowWritten(document, (write) => write.before && write.after && handleUpdate(write));
}
