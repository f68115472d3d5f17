import { Refusal } from '../../domain/errors.js';
import { readRow } from '../core/database.js';
import { runCommand } from './commands.js';
import { PROVIDERS } from './providers/index.js';

export async function handleChatRequest(request, response, { config, params, now }) {
  const bot = await readRow(`chatBots/${params.botId}`);
  const provider = PROVIDERS[bot?.provider];
  if (!provider || !request.rawBody || !provider.isAuthentic(request, bot.secret, now)) {
    throw new Refusal('unauthenticated', 'invalid_credentials');
  }
  const reply = await runCommand({
    ...(await provider.parseRequest(request)),
    bot,
    isReplyPublic: provider.isReplyPublic,
    appUrl: config.appUrl,
    now,
  });
  response.json(provider.formatReply(reply));
}
