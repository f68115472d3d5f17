import { MINUTE_MS } from '../../domain/days.js';
import { Refusal } from '../../domain/errors.js';
import { LINK_CODE_LIFETIME_MINUTES } from '../../domain/integrations/limits.js';
import { getIntegrationId } from '../../domain/integrations/records.js';
import { db, readRow, readRows, stampFields } from '../core/database.js';
import { deleteMatches } from '../core/deleteMatches.js';
import { createSecret, hashSecret } from '../core/secrets.js';
import { findBySecret, queryBySecret } from '../integrations/records.js';

// A link is the integration that ties one person in a bot's chat workspace to one account.

export function getLinkReference(userId, botId) {
  return db.doc(`integrations/${getIntegrationId(userId, 'chat_bot', botId)}`);
}

export async function updateLink(userId, botId, fields) {
  const reference = getLinkReference(userId, botId);
  if (!(await reference.get()).exists) throw new Refusal('not-found', 'not_found');
  await reference.update(stampFields(fields));
}

function getSenderKey({ bot, senderId }) {
  return `${bot.id}:${senderId}`;
}

/** A user has one valid code at a time. */
export async function createLinkCode(botId, { userId, now }) {
  const code = createSecret();
  const expiresAt = now + LINK_CODE_LIFETIME_MINUTES * MINUTE_MS;
  await db
    .doc(`chatLinkCodes/${userId}`)
    .set({ userId, botId, codeHash: hashSecret(code), expiresAt });
  return code;
}

/** Deletes a valid `code`, and returns its user's id. */
async function consumeLinkCode(code, { bot, now }) {
  const codeHash = hashSecret(code);
  const [match] = await readRows(db.collection('chatLinkCodes').where('codeHash', '==', codeHash));

  return db.runTransaction(async (transaction) => {
    const linkCode = match && (await readRow(`chatLinkCodes/${match.id}`, transaction));
    const isValid =
      linkCode?.codeHash === codeHash && linkCode.botId === bot.id && linkCode.expiresAt > now;
    if (!isValid) throw new Refusal('not-found', 'invalid_link_code');
    transaction.delete(db.doc(`chatLinkCodes/${linkCode.id}`));
    return linkCode.userId;
  });
}

/** Links the command's sender to the user of `code`, replacing any earlier link. */
export async function redeemLinkCode(code, command) {
  const { bot, senderName, isReplyPublic, now } = command;
  const userId = await consumeLinkCode(code, command);
  await deleteMatches(queryBySecret('chat_bot', getSenderKey(command)));
  await getLinkReference(userId, bot.id).set(
    stampFields({
      userId,
      kind: 'chat_bot',
      // Anyone in a channel can copy a code posted there, so its user confirms the link in the app.
      enabled: !isReplyPublic,
      secretHash: hashSecret(getSenderKey(command)),
      botId: bot.id,
      provider: bot.provider,
      senderName,
      // Whoever holds the bot's secret can sign requests as any sender, so other members' links
      // start with the team's shared projects only.
      includesAllProjects: bot.createdBy === userId,
      listedTaskIds: [],
      createdAt: now,
    })
  );
}

/** Returns `{ link, user }` for the command's sender, who must still be in the bot's team. */
export async function requireLink(command) {
  const [match, team] = await Promise.all([
    findBySecret('chat_bot', getSenderKey(command)),
    readRow(`teams/${command.bot.teamId}`),
  ]);
  if (!match || !team?.memberIds.includes(match.user.id)) {
    throw new Refusal('unauthenticated', 'not_linked');
  }
  return { link: match.integration, user: match.user };
}
