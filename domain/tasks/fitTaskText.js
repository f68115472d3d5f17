import { MAX_COMMENT_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH } from '../limits.js';
import { takePrefix, toSingleLine, truncateText } from '../text/plainText.js';

const WORD_BOUNDARY_SEARCH_LENGTH = 80;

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
