import { createHmac, randomUUID } from 'node:crypto';

import { createTransport } from 'nodemailer';

import { LOOPBACK_HOST, PORTS } from '../../dev/addresses.js';
import { callOperation } from './operations.js';

export const BOT_SECRET = Buffer.from('a secret for test chat bots').toString('base64');

export async function enableIntegration(user, kind, projectId) {
  const { result } = await callOperation(user, 'integrations.enable', { kind, projectId });
  return result.credential;
}

/** Sends `message` (nodemailer's options) to the mail bridge over SMTP. */
export function sendThroughBridge(message, port = PORTS.mailBridge) {
  const transport = createTransport({ host: LOOPBACK_HOST, port });
  return transport.sendMail({ from: 'kim@example.org', ...message });
}

function encodeSlashCommand({ text, senderId, requestId }, token) {
  const sender = { team_id: 'T1', user_id: senderId, user_name: 'kim' };
  return String(
    new URLSearchParams({ ...sender, token, text, command: '/fourmost', trigger_id: requestId })
  );
}

// Each builds a request as its service's documentation describes it.
const REQUEST_BUILDERS = {
  slack(command, secret) {
    const body = encodeSlashCommand(command, 'deprecated');
    const timestamp = Math.floor(Date.now() / 1000);
    const signature = createHmac('sha256', secret).update(`v0:${timestamp}:${body}`).digest('hex');
    const headers = {
      'Content-Type': 'application/x-www-form-urlencoded',
      'X-Slack-Request-Timestamp': timestamp,
      'X-Slack-Signature': `v0=${signature}`,
    };
    return { headers, body };
  },

  mattermost: (command, secret) => ({
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: encodeSlashCommand(command, secret),
  }),

  teams({ text, senderId, requestId }, secret) {
    const from = { aadObjectId: senderId, name: 'Kim' };
    const body = JSON.stringify({
      type: 'message',
      id: requestId,
      from,
      text: `<at>Fourmost</at>&nbsp;${text}\n`,
    });
    const signature = createHmac('sha256', Buffer.from(secret, 'base64'))
      .update(body)
      .digest('base64');
    return {
      headers: { 'Content-Type': 'application/json', Authorization: `HMAC ${signature}` },
      body,
    };
  },
};

export function sendChatRequest({ provider, requestUrl, secret = BOT_SECRET }, command) {
  const request = REQUEST_BUILDERS[provider]({ requestId: randomUUID(), ...command }, secret);
  return fetch(requestUrl, { method: 'POST', ...request });
}

/** Connects `provider` to `owner`'s team. */
export async function connectBot(owner, provider) {
  const target = { teamId: owner.teamId, provider };
  await callOperation(owner, 'chat.connectBot', { ...target, secret: BOT_SECRET });
  const { result } = await callOperation(owner, 'chat.getBot', target);
  return { target, provider, requestUrl: result.requestUrl };
}

/** Returns `sendCommand(text, requestId?)` for `senderId`, which resolves to the reply's JSON text. */
export function createChatSender(bot, senderId) {
  return async (text, requestId = randomUUID()) =>
    (await sendChatRequest(bot, { senderId, text, requestId })).text();
}

/** Links `user` to `bot`, and returns their chat sender. */
export async function linkChatUser(bot, user) {
  const sendCommand = createChatSender(bot, `chat-${user.id}`);
  const { result } = await callOperation(user, 'chat.createLinkCode', bot.target);
  await sendCommand(`link ${result.code}`);
  if (bot.provider === 'teams') await callOperation(user, 'chat.confirmLink', bot.target);
  return sendCommand;
}
