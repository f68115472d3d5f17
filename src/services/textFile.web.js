import { sanitizeFileName } from '../../domain/fileNames';

// Safari reads the object URL asynchronously, so it must outlive the click.
const REVOKE_DELAY_MS = 60_000;

/** Downloads `text` as a file. */
export async function saveTextFile({ fileName, mimeType, text }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
  link.download = sanitizeFileName(fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}
