import { compareByCreation } from '../../domain/compareByCreation.js';
import { MAX_CLIENT_LINK_COUNT } from '../../domain/teams/clientLinks.js';
import { Refusal } from '../../domain/errors.js';
import { requireProject } from '../core/access.js';
import { db, readRow, readRows, stampFields } from '../core/database.js';
import { createSecret, deriveSecret, hashSecret } from '../core/secrets.js';
import { markShared, requireOwnedProject } from '../projects/ownedProject.js';
import { queryActiveClientLinks, revokeClientLink } from './revokeClientLinks.js';

const deriveToken = (config, salt) => deriveSecret(config.serverKey, 'clientLink', salt);

function toLinkSummary({ id, name, includesDiscussion, createdAt, salt }, config) {
  const url = `${config.appUrl}/client/${deriveToken(config, salt)}`;
  return { id, name, includesDiscussion, createdAt, url };
}

export function createLink({ projectId, name, includesDiscussion }, context) {
  const { config, userId, now } = context;
  return db.runTransaction(async (transaction) => {
    const project = await requireOwnedProject(projectId, context, { pro: true, transaction });
    const activeLinks = await readRows(queryActiveClientLinks('projectId', projectId), transaction);
    if (activeLinks.length >= MAX_CLIENT_LINK_COUNT) {
      throw new Refusal('out-of-range', 'client_link_limit', { limit: MAX_CLIENT_LINK_COUNT });
    }

    const reference = db.collection('clientLinks').doc();
    const salt = createSecret();
    const link = {
      id: reference.id,
      projectId,
      teamId: project.teamId,
      name,
      includesDiscussion,
      salt,
      tokenHash: hashSecret(deriveToken(config, salt)),
      createdBy: userId,
      createdAt: now,
      revokedAt: null,
    };
    transaction.create(reference, stampFields(link));
    markShared(transaction, project);
    return toLinkSummary(link, config);
  });
}

export async function listLinks({ projectId }, context) {
  await requireProject(projectId, context, { role: 'owner' });
  const links = await readRows(queryActiveClientLinks('projectId', projectId));
  return links.sort(compareByCreation).map((link) => toLinkSummary(link, context.config));
}

export async function revokeLink({ projectId, linkId }, context) {
  await requireProject(projectId, context, { role: 'owner' });
  const link = await readRow(`clientLinks/${linkId}`);
  if (link?.projectId === projectId) await revokeClientLink(link, context.now);
}
