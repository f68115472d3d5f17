import { toSingleLine, truncateText } from '../text/plainText.js';

// Outlook and Windows drop a longer URL.
const MAX_MAILTO_LENGTH = 2_000;
const SHRINK_FACTOR = 0.8;

function formatMailtoUrl(subject, paragraphs) {
  const body = paragraphs.filter(Boolean).join('\n\n').replace(/\r?\n/g, '\r\n');
  return `mailto:?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}

/** A draft about a task, with as much of `notes` as fits. `taskUrl` leads to the rest. */
export function buildTaskMailtoUrl({ title, details, notes, taskUrl }) {
  const subject = toSingleLine(title);
  for (let length = MAX_MAILTO_LENGTH; length > 1; length = Math.floor(length * SHRINK_FACTOR)) {
    const url = formatMailtoUrl(subject, [details, truncateText(notes, length), taskUrl]);
    if (url.length <= MAX_MAILTO_LENGTH) return url;
  }
  return formatMailtoUrl(subject, [taskUrl]);
}
