import { foldText } from '../search/foldText.js';

const MAX_NAME_WORD_COUNT = 20;
const MIN_PREFIX_LENGTH = 2;
const TRAILING_PUNCTUATION_PATTERN = /[,.;:!?]+$/;

const splitNameWords = (name) => foldText(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

const getNameKey = (name) => splitNameWords(name).join('');

// A word of symbols only, such as an emoji, is not part of a match and would stay in the title.
const toTypedName = (name) => name.split(/\s+/).filter(getNameKey).join(' ');

const isFullName = (words, key) => words.join('') === key;
const isNamePrefix = (words, key) =>
  [words.join(''), ...words].some((word) => word.startsWith(key));

// In order of confidence. The first rule that matches anything decides, so a tie matches nothing.
const MATCH_RULES = [
  isFullName,
  (words, key) => /^\D/.test(key) && words.includes(key),
  (words, key) => words.length > 1 && words[0][0] + words[words.length - 1][0] === key,
  (words, key) => /^\D/.test(key) && key.length >= MIN_PREFIX_LENGTH && isNamePrefix(words, key),
];

function findUniqueId(entries, phrase, rules) {
  const key = getNameKey(phrase);
  if (!key) return null;
  for (const rule of rules) {
    const matches = entries.filter(({ words }) => rule(words, key));
    if (matches.length > 0) return matches.length === 1 ? matches[0].id : null;
  }
  return null;
}

/**
 * Returns `{ start, end, value: id }` for each `sigil` in `text` that is followed by the name of
 * exactly one of `candidates` (`{ id, name }`). Several words match only as a full name.
 */
export function findNamePhrases(text, sigil, candidates) {
  const entries = candidates.map(({ id, name }) => ({ id, words: splitNameWords(name) }));
  return [...text.matchAll(new RegExp(`(?<!\\S)[${sigil}](?=\\S)`, 'g'))].flatMap(({ index }) => {
    const words = text.slice(index + 1).split(/\s/, MAX_NAME_WORD_COUNT);
    for (let wordCount = words.length; wordCount >= 1; wordCount -= 1) {
      if (!getNameKey(words[wordCount - 1])) continue;
      const phrase = words.slice(0, wordCount).join(' ').replace(TRAILING_PUNCTUATION_PATTERN, '');
      const id = findUniqueId(entries, phrase, wordCount === 1 ? MATCH_RULES : [isFullName]);
      if (id) return [{ start: index, end: index + 1 + phrase.length, value: id }];
    }
    return [];
  });
}

/** Returns `{ id, name, text }` for each candidate that completes a name typed at the end of `text`. */
export function listNameCompletions(text, sigil, candidates) {
  const lastWord = text.split(/\s/).pop();
  if (!lastWord.startsWith(sigil)) return [];
  const key = getNameKey(lastWord);
  const head = text.slice(0, -lastWord.length);
  return candidates
    .filter(({ name }) => getNameKey(name) && isNamePrefix(splitNameWords(name), key))
    .map(({ id, name }) => ({ id, name, text: `${head}${sigil}${toTypedName(name)} ` }));
}
