import * as z from 'zod/mini';

import { botSecretSchema, CHAT_PROVIDERS, getBotId } from '../../domain/integrations/records.js';
import { idSchema } from '../../domain/schemas.js';
import { db, readRow } from '../core/database.js';
import { removeBot } from '../integrations/cleanup.js';
import { getEndpointUrl } from '../integrations/endpoint.js';
import { requireTeam } from '../teams/teamRecords.js';
import { createLinkCode, getLinkReference, updateLink } from './links.js';

const botShape = { teamId: idSchema, provider: z.enum(CHAT_PROVIDERS) };

/** An operation on a team's bot, for callers with `role`. `run` also receives the `botId`. */
function createBotOperation({ role, shape, run }) {
  return {
    input: z.strictObject({ ...botShape, ...shape }),
    async run(input, caller) {
      await requireTeam(input.teamId, caller, { role });
      return run({ ...input, botId: getBotId(input.teamId, input.provider) }, caller);
    },
  };
}

export function createChatOperations({ config }) {
  return {
    'chat.getBot': createBotOperation({
      role: 'member',
      run: async ({ botId }) => ({
        isConnected: Boolean(await readRow(`chatBots/${botId}`)),
        requestUrl: getEndpointUrl(config, `chat/${botId}`),
      }),
    }),

    'chat.connectBot': createBotOperation({
      role: 'owner',
      shape: { secret: botSecretSchema },
      async run({ botId, teamId, provider, secret }, { userId, now }) {
        // Links were granted to the previous secret's holder, so they do not carry over.
        await removeBot(botId);
        const bot = { teamId, provider, secret, createdBy: userId, createdAt: now };
        await db.doc(`chatBots/${botId}`).set(bot);
      },
    }),

    'chat.removeBot': createBotOperation({ role: 'owner', run: ({ botId }) => removeBot(botId) }),

    'chat.createLinkCode': createBotOperation({
      role: 'member',
      run: async ({ botId }, caller) => ({ code: await createLinkCode(botId, caller) }),
    }),

    'chat.confirmLink': createBotOperation({
      role: 'member',
      run: ({ botId }, { userId }) => updateLink(userId, botId, { enabled: true }),
    }),

    'chat.updateLink': createBotOperation({
      role: 'member',
      shape: { includesAllProjects: z.boolean() },
      run: ({ botId, includesAllProjects }, { userId }) =>
        updateLink(userId, botId, { includesAllProjects }),
    }),

    'chat.unlink': createBotOperation({
      role: 'member',
      async run({ botId }, { userId }) {
        await getLinkReference(userId, botId).delete();
      },
    }),
  };
}
