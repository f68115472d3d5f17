import { db, toRow } from '../../functions/core/database.js';

const TIMEOUT_MS = 45_000;
const REREAD_INTERVAL_MS = 1000;

async function waitForSnapshot(source, convertSnapshot, predicate) {
  let value, unsubscribe, rereadTimer, timeoutTimer;
  try {
    return await new Promise((resolve, reject) => {
      function checkSnapshot(snapshot) {
        value = convertSnapshot(snapshot);
        if (predicate(value)) resolve(value);
      }
      unsubscribe = source.onSnapshot(checkSnapshot, reject);
      // The emulator's listeners can miss a write that commits while they attach.
      rereadTimer = setInterval(
        () => source.get().then(checkSnapshot).catch(reject),
        REREAD_INTERVAL_MS
      );
      timeoutTimer = setTimeout(() => {
        reject(new Error(`Timeout waiting for ${predicate}. Last value: ${JSON.stringify(value)}`));
      }, TIMEOUT_MS);
    });
  } finally {
    unsubscribe();
    clearInterval(rereadTimer);
    clearTimeout(timeoutTimer);
  }
}

/** Resolves with the row at `path` once `predicate` accepts it. A missing row is undefined. */
export function waitForDocument(path, predicate = (row) => row !== undefined) {
  return waitForSnapshot(db.doc(path), toRow, predicate);
}

/** Resolves with the rows of `query` once `predicate` accepts them. */
export function waitForRows(query, predicate = (rows) => rows.length > 0) {
  return waitForSnapshot(query, (snapshot) => snapshot.docs.map(toRow), predicate);
}
