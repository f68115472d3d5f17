import { createHmac } from 'node:crypto';

import { MINUTE_MS } from '../../../domain/days.js';
import { isSameSecret } from '../../core/secrets.js';
import { parseSlashCommand } from './slashCommand.js';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

function escapeText(text) {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;');
}

function unescapeText(text) {
  return text.replaceAll('&lt;', '<').replaceAll('&gt;', '>').replaceAll('&amp;', '&');
}

/** With "Escape channels, users, and links" on, Slack sends `<@U1|kim>` and `<url|label>`. */
function unwrapReferences(text) {
  return text
    .replace(/<([@#])[A-Z\d]+\|([^<>]+)>/g, '$1$2')
    .replace(/<mailto:([^<>|]+)(?:\|[^<>]*)?>/g, '$1')
    .replace(/<(https?:[^<>|]+)(?:\|([^<>]*))?>/g, (_match, url, label = '') =>
      url.includes(label) ? url : `${label} ${url}`
    );
}

function toRichTextElement({ text, url, isCode }) {
  if (url) return { type: 'link', url, text };
  return isCode ? { type: 'text', text, style: { code: true } } : { type: 'text', text };
}

// mrkdwn has no escape for * and _, so the message is rich text. `text` is its preview.
function formatPost(message) {
  const preview = message.map((line) => line.map(({ text }) => text).join('')).join('\n');
  const sections = message.map((line) => ({
    type: 'rich_text_section',
    elements: line.map(toRichTextElement),
  }));
  return { text: escapeText(preview), blocks: [{ type: 'rich_text', elements: sections }] };
}

export const slack = {
  isReplyPublic: false,

  isAuthentic({ headers, rawBody }, secret, now) {
    const timestamp = headers['x-slack-request-timestamp'];
    const isRecent = Math.abs(now - Number(timestamp) * 1000) <= MAX_CLOCK_SKEW_MS;
    const hmac = createHmac('sha256', secret).update(`v0:${timestamp}:`).update(rawBody);
    return isRecent && isSameSecret(headers['x-slack-signature'] ?? '', `v0=${hmac.digest('hex')}`);
  },

  parseRequest(request) {
    const command = parseSlashCommand(request);
    return { ...command, text: unescapeText(unwrapReferences(command.text)) };
  },

  formatPost,
  formatReply: (message) => ({ response_type: 'ephemeral', ...formatPost(message) }),
};
