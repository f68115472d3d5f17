import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';

import { getChangePath } from '../../../domain/changes/paths';
import { isDirectChange, resolveChange } from '../../../domain/changes/resolveChange';
import { readSnapshotRow } from './queries';

// Neither the SDK nor Android's HTTP client times out a request on a connection that has died.
const TRANSACTION_TIMEOUT_MS = 10_000;

function rejectAfterTimeout(request, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No response in ${timeoutMs} ms`)), timeoutMs);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/**
 * Applies a change to a document that this user owns, in a transaction on its current version.
 * Other rows come from the device's copy, since security rules check the result against the
 * server's. Resolves to null if the change turns out to need the server.
 */
export function writeDirectly(db, change, context) {
  const reference = doc(db, getChangePath(change));

  async function applyInTransaction(transaction) {
    const current = readSnapshotRow(await transaction.get(reference));
    if (!isDirectChange(change, current, context.actorId)) return null;

    const isTarget = (entity, id) => entity === change.entity && id === change.entityId;
    const read = (entity, id) => (isTarget(entity, id) ? current : context.read(entity, id));
    const { writes, rows, isMerged } = resolveChange(change, { ...context, read });
    if (writes.length > 1) return null;

    for (const { row } of writes) {
      const { id: _id, ...fields } = row;
      transaction.set(reference, { ...fields, updatedAt: serverTimestamp() });
    }
    return { results: [{ isMerged }], rows };
  }

  // The SDK's own retries take 8 seconds to notice an outage.
  const request = runTransaction(db, applyInTransaction, { maxAttempts: 1 });
  return rejectAfterTimeout(request, TRANSACTION_TIMEOUT_MS);
}
