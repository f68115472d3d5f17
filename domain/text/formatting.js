const INLINE_MARKERS = { bold: '**', italic: '_', strikethrough: '~~' };
const BULLET = '- ';

function replaceRange(text, start, end, replacement) {
  return text.slice(0, start) + replacement + text.slice(end);
}

// Markdown ignores a marker that has whitespace on its inner side.
function trimSelection(text, { start, end }) {
  const selected = text.slice(start, end);
  const trimmedStart = end - selected.trimStart().length;
  return { start: trimmedStart, end: trimmedStart + selected.trim().length };
}

function toggleMarker(text, selection, marker) {
  const { start, end } = trimSelection(text, selection);
  const selected = text.slice(start, end);
  const width = marker.length;
  if (text.endsWith(marker, start) && text.startsWith(marker, end)) {
    return {
      text: replaceRange(text, start - width, end + width, selected),
      selection: { start: start - width, end: end - width },
    };
  }
  return {
    text: replaceRange(text, start, end, marker + selected + marker),
    selection: { start: start + width, end: end + width },
  };
}

function toggleBullets(text, selection) {
  const start = text.slice(0, selection.start).lastIndexOf('\n') + 1;
  const nextBreak = text.indexOf('\n', selection.end);
  const end = nextBreak === -1 ? text.length : nextBreak;
  const lines = text.slice(start, end).split('\n');
  const hasBullet = (line) => line.startsWith(BULLET);
  const toggledLines = lines.every(hasBullet)
    ? lines.map((line) => line.slice(BULLET.length))
    : lines.map((line) => (hasBullet(line) ? line : BULLET + line));
  const replacement = toggledLines.join('\n');
  const cursor = start + replacement.length;
  return {
    text: replaceRange(text, start, end, replacement),
    selection: { start: cursor, end: cursor },
  };
}

/** Adds or removes Markdown for `format` at `selection`, and returns the new text and selection. */
export function toggleFormat(text, selection, format) {
  if (format === 'list') return toggleBullets(text, selection);
  return toggleMarker(text, selection, INLINE_MARKERS[format]);
}
