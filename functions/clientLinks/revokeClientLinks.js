import { deleteAuthUser } from '../auth/authUsers.js';
import { db, readRow, readRows, stampFields } from '../core/database.js';

/** Every visitor of a link shares one Auth user. */
export const getClientUserId = (linkId) => `client-${linkId}`;

export function queryActiveClientLinks(field, value) {
  return db.collection('clientLinks').where(field, '==', value).where('revokedAt', '==', null);
}

export async function revokeClientLink({ id: linkId, projectId }, now) {
  await db.doc(`clientLinks/${linkId}`).update(stampFields({ revokedAt: now }));
  // An open page listens to the project, so this write makes the rules refuse it now.
  const projectPath = `projects/${projectId}`;
  if (await readRow(projectPath)) await db.doc(projectPath).update(stampFields({}));
  await deleteAuthUser(getClientUserId(linkId));
}

/** Revokes the active links whose `field` equals `value`. */
export async function revokeClientLinks(field, value, now) {
  const links = await readRows(queryActiveClientLinks(field, value));
  for (const link of links) await revokeClientLink(link, now);
}
