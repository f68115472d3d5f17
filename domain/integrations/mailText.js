import { MAX_TITLE_LENGTH } from '../limits.js';
import { escapeMarkdown } from '../text/escapeMarkdown.js';
import { toSingleLine, truncateText } from '../text/plainText.js';

const FILE_REFUSAL_TEXTS = {
  storage_full: 'storage is full',
  too_many_files: 'too many files',
  files_unavailable: 'files are not available',
};

/** The title and notes for a parsed message. Without a subject, the title is the first line. */
export function getMailTaskText({ subject, text }) {
  const firstLine = truncateText(text.split('\n', 1)[0].trim(), MAX_TITLE_LENGTH);
  return { title: subject || firstLine || 'Email without a subject', notes: text };
}

/** `refusedFiles` is a non-empty list of `{ fileName, reason }`. */
export function describeRefusedFiles(refusedFiles) {
  const lines = refusedFiles.map(({ fileName, reason }) => {
    const cause = FILE_REFUSAL_TEXTS[reason] ?? 'it could not be stored';
    return `- ${escapeMarkdown(toSingleLine(fileName))} (${cause})`;
  });
  return ['These files from the email could not be kept:', ...lines].join('\n');
}
