/** Escapes the characters that start inline Markdown or HTML. */
export function escapeMarkdown(text) {
  return text.replace(/[\\`*_[\]<>#|~]|&(?=#?\w+;)/g, '\\$&');
}
