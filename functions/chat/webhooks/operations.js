import * as z from 'zod/mini';

import { HOUR_MS } from '../../../domain/days.js';
import { Refusal } from '../../../domain/errors.js';
import { describeWebhookConnected } from '../../../domain/integrations/channelEvents.js';
import { CHAT_PROVIDERS, webhookUrlSchema } from '../../../domain/integrations/records.js';
import { idSchema } from '../../../domain/schemas.js';
import { requireProject } from '../../core/access.js';
import { db } from '../../core/database.js';
import { enforceRateLimit } from '../../core/rateLimit.js';
import { removeProjectWebhook } from '../../integrations/cleanup.js';
import { PROVIDERS } from '../providers/index.js';
import { postWebhook } from './postWebhook.js';

const CONNECT_RATE = { limit: 20, windowMs: HOUR_MS };

export function createWebhookOperations({ webhookNetwork }) {
  /** Posts a first message, and stores the URL only if the channel accepts it. */
  async function connectWebhook({ projectId, provider, url }, { userId, now }) {
    const project = await requireProject(projectId, { userId, now }, { role: 'owner' });
    if (!webhookNetwork) throw new Refusal('failed-precondition', 'webhooks_unavailable');
    if (project.visibility !== 'shared')
      throw new Refusal('failed-precondition', 'webhook_private');
    await enforceRateLimit(`webhook:${userId}`, { ...CONNECT_RATE, now });

    const payload = PROVIDERS[provider].formatPost(describeWebhookConnected(project));
    const { outcome } = await postWebhook(url, payload, webhookNetwork);
    if (outcome !== 'delivered') throw new Refusal('invalid-argument', `webhook_${outcome}`);

    const webhook = { projectId, provider, host: new URL(url).host, lastOutcome: outcome };
    await db
      .batch()
      .set(db.doc(`webhooks/${projectId}`), { ...webhook, createdBy: userId, createdAt: now })
      .set(db.doc(`webhookSecrets/${projectId}`), { projectId, provider, url, nextAttemptAt: 0 })
      .commit();
  }

  async function removeWebhook({ projectId }, caller) {
    await requireProject(projectId, caller, { role: 'owner' });
    await removeProjectWebhook(projectId);
  }

  return {
    'chat.connectWebhook': {
      input: z.strictObject({
        projectId: idSchema,
        provider: z.enum(CHAT_PROVIDERS),
        url: webhookUrlSchema,
      }),
      run: connectWebhook,
    },
    'chat.removeWebhook': { input: z.strictObject({ projectId: idSchema }), run: removeWebhook },
  };
}
