import { planBatch } from '../../domain/changes/planBatch.js';
import { Refusal } from '../../domain/errors.js';
import { db, stamp, toRow } from './database.js';

/** Applies a device's changes in one transaction. Returns `{ results, rows }`. */
export function commitChanges(changes, { userId, now }) {
  return db.runTransaction(async (transaction) => {
    const loadRows = async (paths) => {
      const snapshots = await transaction.getAll(...paths.map((path) => db.doc(path)));
      return snapshots.map(toRow);
    };
    const batch = await planBatch(changes, { actorId: userId, now, loadRows });
    batch.writesByPath.forEach((row, path) => transaction.set(db.doc(path), stamp(row)));
    return { results: batch.results, rows: batch.rows };
  });
}

/**
 * Makes one change on behalf of `userId`, with the checks that their device's edit would get.
 * A comment's task is `taskId`, beside or inside `payload`. Returns the resulting row.
 */
export async function applyServerChange({ payload, ...target }, { userId, now }) {
  const { taskId = target.taskId, ...fields } = payload;
  const change = { createdAt: now, ...target, taskId, payload: fields, deviceId: 'server' };
  // The round trip drops undefined fields, as a device's stored queue does.
  const changes = JSON.parse(JSON.stringify([change]));

  const { results, rows } = await commitChanges(changes, { userId, now });
  const [{ refusal }] = results;
  if (refusal) throw new Refusal(refusal.code, refusal.reason);
  return rows[0].row;
}
