import * as z from 'zod/mini';

import { MAX_URL_LENGTH } from './limits.js';

/** The integration kinds that are reached through a secret address or token. */
export const SECRET_KINDS = ['email_in', 'calendar_feed', 'voice'];
export const CHAT_PROVIDERS = ['slack', 'mattermost', 'teams'];

export const botSecretSchema = z.string().check(z.trim(), z.regex(/^[\w+/=-]{16,200}$/));
export const webhookUrlSchema = z
  .string()
  .check(z.trim(), z.maxLength(MAX_URL_LENGTH), z.regex(/^https:\/\/[^\s/@]+\/\S*$/i));

/** `scopeId` is the project of a project feed, or the bot of a chat link. */
export function getIntegrationId(userId, kind, scopeId) {
  return [userId, kind, scopeId].filter(Boolean).join('-');
}

export function getBotId(teamId, provider) {
  return `${provider}-${teamId}`;
}
