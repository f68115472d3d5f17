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

/** Returns `text` without case and accents, for matching. */
export function foldText(text) {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(REPLACEABLE, (character) => REPLACEMENTS[character]);
}

/** Returns the distinct folded words of a search. */
export function splitSearchTerms(text) {
  return [...new Set(foldText(text).match(/\S+/g))];
}
