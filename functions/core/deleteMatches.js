import { MAX_WRITES_PER_SWEEP, writeMatches } from './writeMatches.js';

const addDeletion = (batch, reference) => batch.delete(reference);

/** Deletes every result of `query`, without their subcollections. */
export function deleteMatches(query) {
  return writeMatches(query, addDeletion);
}

/** `deleteMatches` for a scheduled job: a backlog over the limit is left to the next sweeps. */
export function purgeMatches(query) {
  return writeMatches(query, addDeletion, { maxCount: MAX_WRITES_PER_SWEEP });
}
