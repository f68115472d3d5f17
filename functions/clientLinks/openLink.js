import { getAuth } from 'firebase-admin/auth';

import { MINUTE_MS } from '../../domain/days.js';
import { Refusal } from '../../domain/errors.js';
import { isPro } from '../../domain/plans.js';
import { readRow, readRows } from '../core/database.js';
import { enforceRateLimit } from '../core/rateLimit.js';
import { hashSecret } from '../core/secrets.js';
import { getClientUserId, queryActiveClientLinks } from './revokeClientLinks.js';

const OPEN_RATE_LIMIT = { limit: 120, windowMs: MINUTE_MS };

/** Exchanges a link's token for a custom token whose claims the security rules check. */
export async function openLink({ token }, { now }) {
  const [link] = await readRows(queryActiveClientLinks('tokenHash', hashSecret(token)));
  const project = link && (await readRow(`projects/${link.projectId}`));
  // One reason covers every case, so that a client learns nothing about the team's subscription.
  if (!isPro(project, now)) throw new Refusal('not-found', 'client_link_closed');
  await enforceRateLimit(`clientLink:${link.id}`, { ...OPEN_RATE_LIMIT, now });

  const claims = { clientLinkId: link.id, clientProjectId: project.id };
  return {
    customToken: await getAuth().createCustomToken(getClientUserId(link.id), claims),
    projectId: project.id,
    includesDiscussion: link.includesDiscussion,
  };
}
