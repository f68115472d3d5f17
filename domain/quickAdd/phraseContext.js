/** Fills the spans already recognised, so that offsets hold and later finders skip them. */
export const MASK_CHARACTER = '\uFFFC';

const CLAUSE_END_PATTERN = new RegExp(`^\\s*(?:$|[${MASK_CHARACTER}@#+(]|[,.;:!?–—-](?:\\s|$))`);
const CONNECTIVE_PATTERN = /^\s+(?:about|and|at|by|for|in|on|please|re|regarding|to|via|with)\b/i;

export const maskSpan = (text, { start, end }) =>
  text.slice(0, start) + MASK_CHARACTER.repeat(end - start) + text.slice(end);

/** Returns the lower-case word that ends right before `index`, or '' if there is none. */
export const getPreviousWord = (text, index) =>
  text.slice(0, index).trimEnd().split(/\s/).pop().toLowerCase();

/** False where the phrase that ends at `index` qualifies the next word, as in "Monday meeting". */
export function isPhraseEnd(text, index) {
  const remainder = text.slice(index);
  return CLAUSE_END_PATTERN.test(remainder) || CONNECTIVE_PATTERN.test(remainder);
}
