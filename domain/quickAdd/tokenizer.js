import { maskSpan } from './phraseContext.js';

const LEADING_SEPARATOR_PATTERN = /^[,.;:!?–—-]+(?:\s+|$)/;
const TRAILING_SEPARATOR_PATTERN = /(?:[,;:]|\s[–—-])$/;

/** Collects the recognised spans of `text`. A span whose key is in `ignoredKeys` stays text. */
export function createTokenizer(text, ignoredKeys) {
  const tokens = [];
  let maskedText = text;

  /** Runs `findPhrases` on the unclaimed text, and claims the phrases that `select` keeps. */
  function extractTokens(kind, findPhrases, select = (phrases) => phrases.slice(-1)) {
    const phrases = findPhrases(maskedText).map((phrase) => ({
      ...phrase,
      kind,
      key: `${kind}:${text.slice(phrase.start, phrase.end).toLowerCase()}`,
    }));
    const selected = select(phrases.filter(({ key }) => !ignoredKeys.includes(key)));
    maskedText = phrases.reduce(maskSpan, maskedText);
    tokens.push(...selected);
    return selected.map(({ value }) => value);
  }

  const getTokens = () => [...tokens].sort((a, b) => a.start - b.start);

  return { extractTokens, getTokens };
}

/** Splits `text` into `{ text, token? }` segments; `tokens` are sorted by `start`. */
export function splitByTokens(text, tokens) {
  const segments = tokens.flatMap((token, index) => [
    { text: text.slice(tokens[index - 1]?.end ?? 0, token.start) },
    { text: text.slice(token.start, token.end), token },
  ]);
  return [...segments, { text: text.slice(tokens[tokens.length - 1]?.end ?? 0) }];
}

/** Returns `text` without `tokens` and without the punctuation that only set them off. */
export function removeTokens(text, tokens) {
  if (tokens.length === 0) return text.trim();
  const [head, ...tail] = splitByTokens(text, tokens)
    .filter(({ token }) => !token)
    .map((segment) => segment.text.trim());
  return [head, ...tail.map((part) => part.replace(LEADING_SEPARATOR_PATTERN, ''))]
    .filter(Boolean)
    .join(' ')
    .replace(TRAILING_SEPARATOR_PATTERN, '');
}
