import { getChargedBytes, hasStorageFor } from '../../domain/attachments.js';
import { Refusal } from '../../domain/errors.js';
import { db, readRow, stampFields } from '../core/database.js';

/**
 * Writes `after`, and adjusts `storageUsedBytes` of the teams that it and `before` are charged to.
 * Every attachment write goes through here, so the totals cannot drift.
 */
export async function writeAttachment(transaction, { before, after }, now) {
  const teamIds = [...new Set([before?.teamId, after.teamId])].filter(Boolean);
  const teams = await Promise.all(teamIds.map((id) => readRow(`teams/${id}`, transaction)));

  // A team is missing when its owner's account was deleted first.
  for (const team of teams.filter(Boolean)) {
    const getTeamBytes = (row) => (row?.teamId === team.id ? getChargedBytes(row) : 0);
    const addedBytes = getTeamBytes(after) - getTeamBytes(before);
    if (addedBytes === 0) continue;
    if (addedBytes > 0 && !hasStorageFor(team, addedBytes, now)) {
      throw new Refusal('resource-exhausted', 'storage_full');
    }
    const storageUsedBytes = team.storageUsedBytes + addedBytes;
    transaction.update(db.doc(`teams/${team.id}`), stampFields({ storageUsedBytes }));
  }
  const attachment = { ...after, version: (before?.version ?? 0) + 1 };
  transaction.set(db.doc(`attachments/${after.id}`), stampFields(attachment));
  return attachment;
}

/** Merges `getFields(attachment, transaction)` into the stored attachment, unless it returns null. */
export function updateAttachment(attachmentId, now, getFields) {
  return db.runTransaction(async (transaction) => {
    const before = await readRow(`attachments/${attachmentId}`, transaction);
    const fields = before && (await getFields(before, transaction));
    if (!fields) return before;
    return writeAttachment(transaction, { before, after: { ...before, ...fields } }, now);
  });
}
