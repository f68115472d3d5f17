import { MAX_COMMENT_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../limits.js';

const ELLIPSIS = '…';
const WORD_BOUNDARY_SEARCH_LENGTH = 80;

export function toSingleLine(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** The first `length` UTF-16 units of `text`, less one if that would split a surrogate pair. */
function takePrefix(text, length) {
  return text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
}

export function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : takePrefix(text, maxLength - 1) + ELLIPSIS;
}

/** The longest prefix within `maxLength` that ends at whitespace, if any is near the limit. */
function takeChunk(text, maxLength) {
  if (text.length <= maxLength) return text;
  const prefix = takePrefix(text, maxLength);
  const boundaryIndex = Math.max(prefix.lastIndexOf(' '), prefix.lastIndexOf('\n'));
  const isNearLimit = boundaryIndex >= maxLength - WORD_BOUNDARY_SEARCH_LENGTH;
  return isNearLimit ? prefix.slice(0, boundaryIndex + 1) : prefix;
}

export function splitIntoComments(text) {
  const comments = [];
  for (let remainder = text; remainder.length > 0;) {
    const chunk = takeChunk(remainder, MAX_COMMENT_LENGTH);
    if (chunk.trim()) comments.push(chunk);
    remainder = remainder.slice(chunk.length);
  }
  return comments;
}

/**
 * Fits external text into a task's length limits without dropping any: a long title is truncated
 * and repeated in full in the notes, and long notes continue in `comments`.
 */
export function fitTaskText({ title, notes = '' }) {
  const fullTitle = toSingleLine(title);
  const fittedTitle = truncateText(fullTitle, MAX_TITLE_LENGTH);
  const fullNotes = fittedTitle === fullTitle ? notes : `${fullTitle}\n\n${notes}`.trimEnd();
  const fittedNotes = takeChunk(fullNotes, MAX_NOTES_LENGTH);
  return {
    title: fittedTitle,
    notes: fittedNotes,
    comments: splitIntoComments(fullNotes.slice(fittedNotes.length)),
  };
}
