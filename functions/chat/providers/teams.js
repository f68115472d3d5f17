import { createHmac } from 'node:crypto';

import { isSameSecret } from '../../core/secrets.js';

const MENTION = /<at\b[^<>]*>([^<]*)<\/at>/;

// A TextRun is never parsed as Markdown, unlike a TextBlock or the text of a message.
function toTextRun({ text, url, isCode }) {
  return {
    type: 'TextRun',
    text,
    ...(url && { selectAction: { type: 'Action.OpenUrl', url } }),
    ...(isCode && { fontType: 'Monospace' }),
  };
}

function formatCard(message) {
  const body = message.map((line) => ({ type: 'RichTextBlock', inlines: line.map(toTextRun) }));
  const content = { type: 'AdaptiveCard', version: '1.4', body };
  return {
    type: 'message',
    attachments: [{ contentType: 'application/vnd.microsoft.card.adaptive', content }],
  };
}

export const teams = {
  isReplyPublic: true,

  isAuthentic({ headers, rawBody }, secret) {
    const hmac = createHmac('sha256', Buffer.from(secret, 'base64')).update(rawBody);
    return isSameSecret(headers.authorization ?? '', `HMAC ${hmac.digest('base64')}`);
  },

  /** The text is HTML. Its first mention is the bot; later ones become quick add's "@name". */
  async parseRequest({ body: activity }) {
    const { convert } = await import('html-to-text');
    const html = String(activity.text ?? '');
    const commandHtml = html.replace(MENTION, '').replace(new RegExp(MENTION, 'g'), '@$1');
    return {
      senderId: String(activity.from?.aadObjectId ?? activity.from?.id ?? ''),
      senderName: String(activity.from?.name ?? ''),
      requestId: String(activity.id ?? ''),
      trigger: `@${MENTION.exec(html)?.[1] ?? 'Fourmost'}`,
      text: convert(commandHtml, {
        wordwrap: false,
        selectors: [{ selector: 'a', options: { hideLinkHrefIfSameAsText: true } }],
      }),
    };
  },

  formatPost: formatCard,
  formatReply: formatCard,
};
