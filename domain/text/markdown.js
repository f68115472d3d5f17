import { Lexer } from 'marked';

// The lexer's time grows with the square of this count.
const MAX_MARKER_COUNT = 1000;
const SAFE_LINK = /^(https?:\/\/|mailto:|tel:)/i;
const UNC_PATH_PREFIX = '\\\\';
// Markdown reads the line above a mail signature as a heading's underline.
const SIGNATURE_SEPARATOR = /^-- ?$/m;
const FORMATS = { strong: 'isBold', em: 'isItalic', del: 'isStruck' };

/** True for plain text that Markdown would read as markup: 20*30*40, 5~7, or a UNC path. */
function isAccidentalMarkup({ raw }, precedingText = '') {
  if (raw === UNC_PATH_PREFIX) return precedingText.slice(-1).trim() === '';
  return /^([*~])(?!\1)/.test(raw) && /[\p{L}\p{N}]/u.test(precedingText.slice(-1));
}

function buildSpans(tokens, style = {}) {
  return tokens.flatMap((token, index) => {
    if (isAccidentalMarkup(token, tokens[index - 1]?.raw)) return { ...style, text: token.raw };
    if (token.type in FORMATS) {
      return buildSpans(token.tokens, { ...style, [FORMATS[token.type]]: true });
    }
    if (token.type === 'link' && SAFE_LINK.test(token.href)) {
      const spans = buildSpans(token.tokens, { ...style, href: token.href });
      // Outlook writes a link as "label<url>", so only the brackets separate the two.
      const hasBrackets = token.raw.startsWith('<');
      return hasBrackets ? [{ ...style, text: '<' }, ...spans, { ...style, text: '>' }] : spans;
    }
    if (token.type === 'codespan') return { ...style, text: token.text, isCode: true };
    if (token.type === 'escape') return { ...style, text: token.text };
    return { ...style, text: token.raw };
  });
}

function buildListBlocks(list, context) {
  return list.items.flatMap((item, index) => {
    const itemContext = { ...context, depth: context.depth + 1 };
    const [first = { ...itemContext, spans: [] }, ...rest] = buildBlocks(item.tokens, itemContext);
    const checkbox = item.tokens.find((token) => token.type === 'checkbox');
    const spans = checkbox ? [{ text: checkbox.raw }, ...first.spans] : first.spans;
    return [{ ...first, spans, marker: list.ordered ? `${list.start + index}.` : '•' }, ...rest];
  });
}

function buildBlocks(tokens, context) {
  return tokens.flatMap((token) => {
    switch (token.type) {
      case 'space':
      case 'checkbox':
        return [];
      case 'list':
        return buildListBlocks(token, context);
      case 'blockquote':
        return buildBlocks(token.tokens, { ...context, isQuote: true });
      case 'heading':
        if (SIGNATURE_SEPARATOR.test(token.raw)) {
          return { ...context, spans: [...buildSpans(token.tokens), { text: '\n--' }] };
        }
        return { ...context, spans: buildSpans(token.tokens, { isBold: true }) };
      case 'paragraph':
      case 'text':
        return { ...context, spans: buildSpans(token.tokens) };
      case 'code':
        return { ...context, spans: [{ text: token.text, isCode: true }] };
      default:
        return { ...context, spans: [{ text: token.raw.trimEnd() }] };
    }
  });
}

/**
 * Parses notes into a flat list of `{ depth, marker, isQuote, spans }` blocks. HTML, images,
 * tables and links with other schemes stay as typed, as does text too complex to parse quickly.
 */
export function parseMarkdown(text) {
  const plainBlocks = [{ depth: 0, spans: [{ text }] }];
  if (text.replace(/[^*_~]/g, '').length > MAX_MARKER_COUNT) return plainBlocks;
  try {
    return buildBlocks(Lexer.lex(text, { gfm: true, breaks: true }), { depth: 0 });
  } catch (error) {
    if (error instanceof RangeError) return plainBlocks;
    throw error;
  }
}

/** The distinct link targets in `text`, bare addresses included. */
export function findLinks(text) {
  const spans = parseMarkdown(text).flatMap((block) => block.spans);
  return [...new Set(spans.map((span) => span.href).filter(Boolean))];
}
