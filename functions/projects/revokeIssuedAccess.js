import { queryActiveClientLinks, revokeClientLink } from '../clientLinks/revokeClientLinks.js';
import { readRow, readRows } from '../core/database.js';
import { removeProjectWebhook } from '../integrations/cleanup.js';
import { deleteInvitation, queryInvitations } from '../teams/invitationRecords.js';

/**
 * Revokes the invitations, client links and webhook that `userId` created as the project's owner.
 * Each would otherwise let them read the project after their removal.
 */
export async function revokeIssuedAccess({ projectId, userId }, now) {
  const [invitations, links, webhook] = await Promise.all([
    readRows(queryInvitations('projectId', projectId).where('invitedBy', '==', userId)),
    readRows(queryActiveClientLinks('projectId', projectId).where('createdBy', '==', userId)),
    readRow(`webhooks/${projectId}`),
  ]);
  await Promise.all([
    ...invitations.map(({ id }) => deleteInvitation(id)),
    ...links.map((link) => revokeClientLink(link, now)),
  ]);
  if (webhook?.createdBy === userId) await removeProjectWebhook(projectId);
}
