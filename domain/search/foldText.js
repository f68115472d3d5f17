const NON_ASCII = /[\u0080-\uffff]/;
// Latin, Greek and Cyrillic accents, and the optional vowel points of Hebrew and Arabic. The
// combining marks of Indic and other scripts are letters, and stay.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;

// Characters that Unicode does not decompose, with what people type for them.
const REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEABLE = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

const WORD_SEPARATOR = /[\s,;!?¡¿"„«»()、。「」]+/;
const OUTER_PUNCTUATION = /^'|[.:']+$/g;

/** Returns `text` without case and accents, for matching. */
export function foldText(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACEABLE, (character) => REPLACEMENTS[character]);
}

/** Returns the distinct folded words of a search. Punctuation is a term only if there is no word. */
export function splitSearchTerms(text) {
  const foldedText = foldText(text);
  const words = foldedText
    .split(WORD_SEPARATOR)
    .map((word) => word.replace(OUTER_PUNCTUATION, ''))
    .filter(Boolean);
  return [...new Set(words.length > 0 ? words : foldedText.match(/\S+/g))];
}
