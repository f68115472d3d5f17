import { escapeMarkdown } from '../../../domain/text/escapeMarkdown.js';
import { isSameSecret } from '../../core/secrets.js';
import { parseSlashCommand, readFormField } from './slashCommand.js';

const ZERO_WIDTH_SPACE = '\u200B';

function formatSpan({ text, url, isCode }) {
  if (isCode) return `\`${text}\``;
  // Mentions have no escape; the invisible character keeps "@channel" from notifying anyone.
  const literal = escapeMarkdown(text).replaceAll('@', `@${ZERO_WIDTH_SPACE}`);
  return url ? `[${literal}](${url})` : literal;
}

function formatPost(message) {
  const lines = message.map((line) =>
    line
      .map(formatSpan)
      .join('')
      .replace(/[\r\n]+/g, ' ')
  );
  return { text: lines.join('\n') };
}

export const mattermost = {
  isReplyPublic: false,
  isAuthentic: (request, secret) => isSameSecret(readFormField(request, 'token'), secret),
  parseRequest: parseSlashCommand,
  formatPost,
  formatReply: (message) => ({
    response_type: 'ephemeral',
    skip_slack_parsing: true,
    ...formatPost(message),
  }),
};
