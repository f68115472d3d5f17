import { GrpcStatus } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../domain/days.js';
import {
  describeChannelEvents,
  getChannelEvent,
} from '../../../domain/integrations/channelEvents.js';
import { db, readRow, readRows } from '../../core/database.js';
import { forEachDocument } from '../../core/forEachDocument.js';
import { removeProjectWebhook } from '../../integrations/cleanup.js';
import { PROVIDERS } from '../providers/index.js';
import { postWebhook } from './postWebhook.js';

// Events queue in webhookEvents, and each sweep posts one digest for each project. That keeps a
// bulk edit from flooding the channel, and stays under Slack's limit of one post a second.

const MAX_DIGEST_EVENT_COUNT = 400;
const LEASE_MS = MINUTE_MS;
const RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const MAX_EVENT_AGE_MS = DAY_MS;

export async function enqueueTaskEvent({ before, after }) {
  const event = getChannelEvent(before, after);
  if (!event || !(await readRow(`webhooks/${after.projectId}`))) return;
  const fields = { ...event, projectId: after.projectId, createdAt: after.updatedAt };
  try {
    // The marker outlives the posted event, so that a redelivered trigger cannot queue it again.
    await db
      .batch()
      .create(db.doc(`tasks/${after.id}/webhookMarkers/${after.version}`), {})
      .set(db.doc(`webhookEvents/${after.id}-${after.version}`), fields)
      .commit();
  } catch (error) {
    if (error.code !== GrpcStatus.ALREADY_EXISTS) throw error;
  }
}

/** Returns the webhook, unless it is waiting to retry or an overlapping sweep holds its lease. */
function acquireLease(projectId, now) {
  return db.runTransaction(async (transaction) => {
    const webhook = await readRow(`webhookSecrets/${projectId}`, transaction);
    if (!webhook || webhook.nextAttemptAt > now) return undefined;
    transaction.update(db.doc(`webhookSecrets/${projectId}`), { nextAttemptAt: now + LEASE_MS });
    return webhook;
  });
}

function recordAttempt(projectId, events, { outcome, retryAfterMs }, now) {
  const willRetry = outcome === 'unreachable';
  const delayMs = willRetry ? Math.min(retryAfterMs || RETRY_DELAY_MS, MAX_RETRY_DELAY_MS) : 0;
  const batch = db.batch();
  events
    .filter((event) => !willRetry || now - event.createdAt > MAX_EVENT_AGE_MS)
    .forEach((event) => batch.delete(db.doc(`webhookEvents/${event.id}`)));
  batch.update(db.doc(`webhookSecrets/${projectId}`), { nextAttemptAt: now + delayMs });
  batch.update(db.doc(`webhooks/${projectId}`), { lastOutcome: outcome });
  return batch.commit();
}

export async function deliverProjectEvents(projectId, { config, webhookNetwork }, now) {
  const [project, status] = await Promise.all([
    readRow(`projects/${projectId}`),
    readRow(`webhooks/${projectId}`),
  ]);
  // The channel is the choice of the owner who connected it, and ends with their membership.
  if (project?.visibility !== 'shared' || !project.memberIds.includes(status?.createdBy)) {
    await removeProjectWebhook(projectId);
    return;
  }
  const webhook = await acquireLease(projectId, now);
  if (!webhook) return;

  const query = db.collection('webhookEvents').where('projectId', '==', projectId);
  const events = await readRows(query.orderBy('createdAt').limit(MAX_DIGEST_EVENT_COUNT));
  if (events.length === 0) return;

  const message = describeChannelEvents(events, { project, appUrl: config.appUrl });
  const payload = PROVIDERS[webhook.provider].formatPost(message);
  const result = await postWebhook(webhook.url, payload, webhookNetwork);
  await recordAttempt(projectId, events, result, now);
}

export function deliverDueEvents(services, now) {
  const visitedProjectIds = new Set();
  return forEachDocument(db.collection('webhookEvents').select('projectId'), async (snapshot) => {
    const projectId = snapshot.get('projectId');
    if (visitedProjectIds.has(projectId)) return;
    visitedProjectIds.add(projectId);
    await deliverProjectEvents(projectId, services, now);
  });
}
