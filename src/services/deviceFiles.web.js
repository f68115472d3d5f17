import { isSafeToDisplay } from '../../domain/attachments';

export async function measureFile(uri) {
  const response = await fetch(uri);
  return (await response.blob()).size;
}

/** Shows the file in a new tab, or downloads it if it could run scripts in the app's origin. */
export async function openFile({ url, fileName, mimeType }) {
  const link = document.createElement('a');
  link.href = url;
  link.target = '_blank';
  link.rel = 'noopener noreferrer';
  if (!isSafeToDisplay(mimeType)) link.download = fileName;
  link.click();
}
