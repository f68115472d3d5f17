import { createHash } from 'node:crypto';
import { compile } from 'html-to-text';
import iconv from 'iconv-lite';
import PostalMime from 'postal-mime';

import { removeMailAddresses } from '../../domain/text/removeMailAddresses.js';

const MAX_FORWARD_DEPTH = 5;
// Bounds the time and memory that converting HTML takes.
const MAX_HTML_TAG_COUNT = 200_000;
// Inline and attached forwards then take one path, collectContent.
const PARSER_OPTIONS = { forceRfc822Attachments: true };
const HEADING_TAGS = ['h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
// Invitations and inline images arrive unnamed, and a phone opens a file by its extension.
const DEFAULT_FILE_NAMES = new Map([
  ['text/calendar', 'invitation.ics'],
  ['message/rfc822', 'message.eml'],
  ['application/pdf', 'document.pdf'],
  ['image/png', 'image.png'],
  ['image/jpeg', 'image.jpg'],
  ['image/gif', 'image.gif'],
]);

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxInputLength: Infinity },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'title', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'td', format: 'block' },
    { selector: 'th', format: 'block' },
    ...HEADING_TAGS.map((selector) => ({ selector, options: { uppercase: false } })),
  ],
});

function getHeader(email, name) {
  return email.headers.find((header) => header.key === name)?.value.toLowerCase() ?? '';
}

/**
 * Exchange gives the loop header and `Auto-Submitted: auto-generated` to all mail that a rule sends.
 * A reply also suppresses responses. Redirected mail can too, but it has `Resent-From`.
 */
function isExchangeAutoReply(email) {
  return (
    getHeader(email, 'auto-submitted').startsWith('auto-generated') &&
    getHeader(email, 'x-ms-exchange-inbox-rules-loop') !== '' &&
    getHeader(email, 'x-auto-response-suppress') === 'all' &&
    getHeader(email, 'resent-from') === ''
  );
}

/**
 * True for bounces, read receipts and auto-replies. `Auto-Submitted: auto-generated` is accepted,
 * because alerts and forwarding rules carry it.
 */
function isAutomaticResponse(email) {
  return (
    getHeader(email, 'auto-submitted').startsWith('auto-replied') ||
    isExchangeAutoReply(email) ||
    getHeader(email, 'content-type').startsWith('multipart/report') ||
    getHeader(email, 'precedence') === 'auto_reply' ||
    getHeader(email, 'return-path') === '<>' ||
    ['x-autoreply', 'x-autorespond', 'x-failed-recipients'].some((name) =>
      getHeader(email, name)
    ) ||
    /^mailer-daemon@/i.test(email.from?.address ?? '')
  );
}

/**
 * Node's TextDecoder, which the parser uses, reads Windows-1252 as Latin-1 in versions 20 and 22.
 * That turns the euro sign, dashes and curly quotes into control characters.
 */
function restoreWindows1252(text) {
  return text.replace(/[\x80-\x9F]+/g, (controlCharacters) =>
    iconv.decode(Buffer.from(controlCharacters, 'latin1'), 'windows-1252')
  );
}

function getBodyText({ text = '', html = '' }) {
  if (text.trim()) return text.trim();
  if (html.split('<', MAX_HTML_TAG_COUNT + 1).length > MAX_HTML_TAG_COUNT) {
    throw new RangeError(`html has ${MAX_HTML_TAG_COUNT} tags or more`);
  }
  // Mail clients space their HTML with empty blocks.
  return convertHtmlToText(html)
    .replace(/\n\s*\n/g, '\n\n')
    .trim();
}

function toFile(attachment) {
  const fileName =
    attachment.filename || DEFAULT_FILE_NAMES.get(attachment.mimeType) || 'attachment';
  return {
    fileName: restoreWindows1252(fileName),
    mimeType: attachment.mimeType,
    bytes: Buffer.from(attachment.content),
  };
}

/** The text and files of `email`, including those of messages forwarded as attachments. */
async function collectContent(email, depth = 0) {
  const sections = [getBodyText(email)];
  const files = [];
  for (const attachment of email.attachments) {
    if (attachment.mimeType === 'message/rfc822' && depth < MAX_FORWARD_DEPTH) {
      const forwarded = await PostalMime.parse(attachment.content, PARSER_OPTIONS);
      const content = await collectContent(forwarded, depth + 1);
      sections.push(formatForwardHeader(forwarded), content.text);
      files.push(...content.files);
    } else {
      files.push(toFile(attachment));
    }
  }
  return { text: sections.filter(Boolean).join('\n\n'), files };
}

function formatForwardHeader(email) {
  const sender = removeMailAddresses(email.from?.name || email.from?.address || '');
  const date = email.headers.find((header) => header.key === 'date')?.value;
  return [
    '**Forwarded message**',
    sender && `From: ${sender}`,
    date && `Date: ${date}`,
    email.subject && `Subject: ${email.subject}`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Covers the content, since Message-ID can be missing or reused, but not the trace headers. */
function computeFingerprint(email, { text, files }) {
  const hash = createHash('sha256');
  hash.update(JSON.stringify([email.messageId, email.date, email.from, email.subject, text]));
  files.forEach((file) => hash.update(file.bytes));
  return hash.digest('hex');
}

/** Parses a raw RFC 5322 message. Rejects when it exceeds the parser's structural limits. */
export async function parseMessage(rawMessage) {
  const email = await PostalMime.parse(rawMessage, PARSER_OPTIONS);
  const content = await collectContent(email);
  return {
    subject: restoreWindows1252(email.subject?.trim() ?? ''),
    text: restoreWindows1252(content.text),
    files: content.files,
    fingerprint: computeFingerprint(email, content),
    isAutomaticResponse: isAutomaticResponse(email),
  };
}
