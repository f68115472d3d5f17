const LINK = /\[([^[\]\n]+)\]\([^\s()]+\)/g;
const BOLD_OR_STRIKETHROUGH = /(\*\*|~~)([^\s*~][^*~\n]*)\1/g;
const ITALIC = /(^|[\s(])([*_])([^\s*_][^*_\n]*)\2(?=$|[\s.,;:!?)])/g;
const BULLET = /^ *[-*] /gm;
const ESCAPED_CHARACTER = /\\([\\`*_[\]<>#|~&])/g;

/** Removes Markdown's emphasis, link syntax and escapes for a preview, without loading the parser. */
export function removeMarkup(text) {
  return text
    .replace(BULLET, '• ')
    .replace(LINK, '$1')
    .replace(BOLD_OR_STRIKETHROUGH, '$2')
    .replace(ITALIC, '$1$3')
    .replace(ESCAPED_CHARACTER, '$1');
}
