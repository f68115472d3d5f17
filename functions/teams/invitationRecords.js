import { db, readRows } from '../core/database.js';
import { hashSecret } from '../core/secrets.js';
import { retractNotifications } from '../notifications/retractNotifications.js';

/** An address has at most one invitation to a project. */
export function getInvitationId(projectId, email) {
  return hashSecret(`${projectId}:${email}`);
}

export function queryInvitations(field, value) {
  return db.collection('invitations').where(field, '==', value);
}

export async function deleteInvitation(invitationId) {
  await db.doc(`invitations/${invitationId}`).delete();
  await retractNotifications({ invitationId });
}

/** Deletes the invitations whose `field` equals `value`. */
export async function deleteInvitations(field, value) {
  const invitations = await readRows(queryInvitations(field, value));
  await Promise.all(invitations.map(({ id }) => deleteInvitation(id)));
}
