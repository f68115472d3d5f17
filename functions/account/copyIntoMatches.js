import { isDeepStrictEqual } from 'node:util';

import { db, readRow, stampFields, toRow } from '../core/database.js';

/**
 * Writes `getFields(source, target)` to each match of `query` that differs from it.
 * It copies the current source row, not an event's, so it is safe to run twice and in any order.
 */
export async function copyIntoMatches(sourcePath, query, getFields) {
  function findOutdatedFields(source, target) {
    const fields = source && target && getFields(source, target);
    return fields && !isDeepStrictEqual(target, { ...target, ...fields }) ? fields : null;
  }

  const [source, matches] = await Promise.all([readRow(sourcePath), query.get()]);
  const outdated = matches.docs.filter((match) => findOutdatedFields(source, toRow(match)));
  // One short transaction for each target, since a query inside one locks its whole range.
  for (const { ref } of outdated) {
    await db.runTransaction(async (transaction) => {
      const rows = (await transaction.getAll(db.doc(sourcePath), ref)).map(toRow);
      const fields = findOutdatedFields(...rows);
      if (fields) transaction.update(ref, stampFields(fields));
    });
  }
}
