import { escapeMarkdown } from '../text/escapeMarkdown.js';
import { findDocumentService } from './documentServices.js';
import { MAX_URL_LENGTH } from './limits.js';

// A task's links are stored in its notes, so they sync, search and export with them, and a link
// that arrives by mail or import becomes a card too.

const LINK_PATTERN =
  /\[((?:\\.|[^[\]\\\n]){1,400})\]\((https?:\/\/[^\s()]+)\)|https?:\/\/[^\s<>()[\]"]*[^\s<>()[\]".,;:!?*']/gi;
const WEB_URL = /^https?:\/\/([^\s/?#@\\]+\.[^\s/?#@\\]+)([/?#]\S*)?$/i;
const SLUGGED_SERVICES = ['Notion', 'Confluence', 'Figma'];

function decodeSegment(segment) {
  try {
    return decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

/** The file name or page title that `url` itself contains, or ''. Nothing is fetched. */
export function guessLinkName(url) {
  const lastSegment = url.split(/[?#]/, 1)[0].split('/').slice(3).filter(Boolean).at(-1) ?? '';
  if (/\.(?!aspx$|html?$|php$)[a-z][a-z\d]{1,4}$/i.test(lastSegment))
    return decodeSegment(lastSegment);
  if (!SLUGGED_SERVICES.includes(findDocumentService(url)?.name)) return '';
  return decodeSegment(lastSegment.replace(/-?[\da-f]{32}$|^\d+$/, '').replace(/[-+]+/g, ' '));
}

/** The URL that a user typed or pasted, made safe for a Markdown link; null if it is not one. */
export function normalizeLinkUrl(input) {
  const text = input.trim();
  const url = /^[a-z][a-z\d+-]*:/i.test(text) ? text : `https://${text}`;
  if (url.length > MAX_URL_LENGTH || !WEB_URL.test(url)) return null;
  return url.replaceAll('(', '%28').replaceAll(')', '%29');
}

function toDocumentLink(match, line) {
  const [source, label, labelledUrl] = match;
  const url = labelledUrl ?? source;
  const host = WEB_URL.exec(url)?.[1].replace(/^www\./, '');
  const service = findDocumentService(url);
  const isAttached = Boolean(label) && line.trim() === source;
  if (!host || !(service || isAttached)) return [];
  return {
    url,
    host,
    name: label?.replace(/\\(.)/g, '$1') || guessLinkName(url) || service.name,
    serviceName: service?.name ?? host,
    type: service?.type ?? 'link',
  };
}

/** The links in `notes` that show as cards: to document tools, or named and alone on a line. */
export function findDocumentLinks(notes) {
  const links = notes
    .split('\n')
    .flatMap((line) =>
      [...line.matchAll(LINK_PATTERN)].flatMap((match) => toDocumentLink(match, line))
    );
  return [...new Map(links.map((link) => [link.url, link])).values()];
}

/** `url` is a result of `normalizeLinkUrl`. */
export function appendLink(notes, { url, name }) {
  const label =
    name || guessLinkName(url) || findDocumentService(url)?.name || WEB_URL.exec(url)[1];
  return [notes.trimEnd(), `[${escapeMarkdown(label)}](${url})`].filter(Boolean).join('\n\n');
}

/** Removes every link to `url`. A link inside a sentence leaves its words. */
export function removeLink(notes, url) {
  const removeFromLine = (line) =>
    line.replace(LINK_PATTERN, (source, label, labelledUrl) => {
      if ((labelledUrl ?? source) !== url) return source;
      return line.trim() === source ? '' : (label ?? '');
    });
  return notes.split('\n').map(removeFromLine).join('\n').trimEnd();
}
