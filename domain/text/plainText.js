const ELLIPSIS = '…';

export function toSingleLine(text) {
  return text.replace(/\s+/g, ' ').trim();
}

/** The first `length` UTF-16 units of `text`, less one if that would split a surrogate pair. */
export function takePrefix(text, length) {
  return text.slice(0, length).replace(/[\uD800-\uDBFF]$/, '');
}

export function truncateText(text, maxLength) {
  return text.length <= maxLength ? text : takePrefix(text, maxLength - 1) + ELLIPSIS;
}
