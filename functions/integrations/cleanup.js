import { db } from '../core/database.js';
import { deleteMatches, purgeMatches } from '../core/deleteMatches.js';
import { forEachDocument } from '../core/forEachDocument.js';

function queryByField(collectionName, field, value) {
  return db.collection(collectionName).where(field, '==', value);
}

/** Removes the project's channel webhook, its URL and its undelivered events. */
export async function removeProjectWebhook(projectId) {
  await db
    .batch()
    .delete(db.doc(`webhooks/${projectId}`))
    .delete(db.doc(`webhookSecrets/${projectId}`))
    .commit();
  await deleteMatches(queryByField('webhookEvents', 'projectId', projectId));
}

/** Removes a chat bot and every account link to it. */
export async function removeBot(botId) {
  await deleteMatches(queryByField('integrations', 'botId', botId));
  await db.doc(`chatBots/${botId}`).delete();
}

/** Revokes every secret that `userId` holds, including the bots and webhooks that they set up. */
export async function removeUserIntegrations(userId) {
  await Promise.all([
    deleteMatches(queryByField('integrations', 'userId', userId)),
    deleteMatches(queryByField('chatLinkCodes', 'userId', userId)),
    forEachDocument(queryByField('chatBots', 'createdBy', userId), ({ id }) => removeBot(id)),
    forEachDocument(queryByField('webhooks', 'createdBy', userId), ({ id }) =>
      removeProjectWebhook(id)
    ),
  ]);
}

export function removeExpiredLinkCodes(now) {
  return purgeMatches(db.collection('chatLinkCodes').where('expiresAt', '<=', now));
}
