import { GrpcStatus } from 'firebase-admin/firestore';

import { isValidChange } from '../../domain/changes/changeSchema.js';
import { getChangePath, getDocumentPath } from '../../domain/changes/paths.js';
import { planBatch } from '../../domain/changes/planBatch.js';
import { Refusal } from '../../domain/errors.js';
import { db, stampFields, toRow } from './database.js';

// An attempt fails only when another writer has succeeded, so this many can share one document.
const MAX_ATTEMPT_COUNT = 25;
const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS];

/** A comment's task decides access, so it is left out even when another change targets it. */
function listTargetPaths(changes) {
  const paths = new Set(changes.map(getChangePath));
  changes.forEach(({ taskId }) => paths.delete(getDocumentPath('task', { id: taskId })));
  return [...paths];
}

// The changes' own documents are read without a lock and written with a precondition: writers that
// each hold a read lock on one document deadlock. The rows that decide access stay locked.
function attemptCommit(changes, { userId, now }) {
  const targetPaths = listTargetPaths(changes.filter(isValidChange));

  return db.runTransaction(async (transaction) => {
    const targets = await readSnapshots(db, targetPaths);

    async function loadRows(paths) {
      const otherPaths = paths.filter((path) => !targets.has(path));
      const others = await readSnapshots(transaction, otherPaths);
      return paths.map((path) => toRow(targets.get(path) ?? others.get(path)));
    }

    function writeRow(row, path) {
      const target = targets.get(path);
      if (!target) transaction.set(db.doc(path), stampFields(row));
      else if (!target.exists) transaction.create(target.ref, stampFields(row));
      else transaction.update(target.ref, stampFields(row), { lastUpdateTime: target.updateTime });
    }

    const batch = await planBatch(changes, { actorId: userId, now, loadRows });
    batch.writesByPath.forEach(writeRow);
    return { results: batch.results, rows: batch.rows };
  });
}

/** Snapshots by path. `reader` is the database or a transaction. */
async function readSnapshots(reader, paths) {
  if (paths.length === 0) return new Map();
  const snapshots = await reader.getAll(...paths.map((path) => db.doc(path)));
  return new Map(snapshots.map((snapshot) => [snapshot.ref.path, snapshot]));
}

/** Applies a device's changes in one transaction. Returns `{ results, rows }`. */
export async function commitChanges(changes, caller) {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await attemptCommit(changes, caller);
    } catch (error) {
      if (!CONFLICT_CODES.includes(error.code) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/**
 * Makes `changes` in one transaction on behalf of `userId`, with the checks that their device's
 * edits would get. Returns the first change's row.
 */
export async function applyServerChanges(changes, { userId, now }) {
  // Ascending times keep comments in reading order; none may be later than `now`.
  const timedChanges = changes.map((change, index) => ({
    createdAt: now - (changes.length - 1 - index),
    ...change,
    deviceId: 'server',
  }));
  // The round trip drops undefined fields, as a device's stored queue does.
  const storedChanges = JSON.parse(JSON.stringify(timedChanges));
  const { results, rows } = await commitChanges(storedChanges, { userId, now });
  const refusal = results.find((result) => result.refusal)?.refusal;
  if (refusal) throw new Refusal(refusal.code, refusal.reason);
  return rows[0].row;
}

export function applyServerChange(change, caller) {
  return applyServerChanges([change], caller);
}
