import { deleteAuthUser } from '../auth/authUsers.js';
import { db, readRows, stamp } from '../core/database.js';

/** Every visitor of a link shares one Auth user. */
export const getClientUserId = (linkId) => `client-${linkId}`;

export function queryActiveClientLinks(field, value) {
  return db.collection('clientLinks').where(field, '==', value).where('revokedAt', '==', null);
}

export async function revokeClientLink(linkId, now) {
  await db.doc(`clientLinks/${linkId}`).update(stamp({ revokedAt: now }));
  await deleteAuthUser(getClientUserId(linkId));
}

/** Revokes the active links whose `field` equals `value`. */
export async function revokeClientLinks(field, value, now) {
  const links = await readRows(queryActiveClientLinks(field, value));
  for (const { id } of links) await revokeClientLink(id, now);
}
