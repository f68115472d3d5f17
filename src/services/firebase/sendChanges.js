import { INVALID_CHANGE_RESULT, isValidChange } from '../../../domain/changes/changeSchema';
import { isDirectChange } from '../../../domain/changes/resolveChange';
import { writeDirectly } from './writeDirectly';

async function sendToServer(callOperation, changes) {
  try {
    // The round trip drops undefined properties, which a callable would send as null.
    return await callOperation('changes.apply', { changes: JSON.parse(JSON.stringify(changes)) });
  } catch (error) {
    if (error.details?.results) return { results: error.details.results, rows: [] };
    throw error;
  }
}

/**
 * Sends a single change to the user's own document as a transaction, and anything else to the
 * server: a backlog then takes one request, not two for each change.
 */
export async function sendChanges({ db, callOperation }, batch, context) {
  // An invalid change is never sent: one that cannot be encoded would fail the whole request.
  const invalidIndex = batch.findIndex((change) => !isValidChange(change));
  if (invalidIndex === 0) return { results: [INVALID_CHANGE_RESULT], rows: [] };
  const changes = invalidIndex === -1 ? batch : batch.slice(0, invalidIndex);

  const [change] = changes;
  const isDirect =
    changes.length === 1 &&
    isDirectChange(change, context.read(change.entity, change.entityId), context.actorId);

  // Rules give no reason for a denial, so after any failure the server's answer is the final one.
  const directReply = isDirect && (await writeDirectly(db, change, context).catch(() => null));
  return directReply || sendToServer(callOperation, changes);
}
