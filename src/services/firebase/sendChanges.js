import { isValidChange } from '../../../domain/changes/changeSchema';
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
export async function sendChanges({ db, callOperation }, changes, context) {
  const [change] = changes;
  const isDirect =
    changes.length === 1 &&
    isValidChange(change) &&
    isDirectChange(change, context.read(change.entity, change.entityId), context.actorId);

  // Rules give no reason for a denial, so after any failure the server's answer is the final one.
  const directReply = isDirect && (await writeDirectly(db, change, context).catch(() => null));
  return directReply || sendToServer(callOperation, changes);
}
