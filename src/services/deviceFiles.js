import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { prepareShareFile } from './fileCache';

export async function measureFile(uri) {
  return new File(uri).size;
}

/** Copies the file at `url` to the cache under its own name and offers it to other apps. */
export async function openFile({ url, fileName, mimeType }) {
  const file = prepareShareFile(fileName);
  if (url.startsWith('file:')) await new File(url).copy(file);
  else await File.downloadFileAsync(url, file);
  await shareAsync(file.uri, { mimeType });
}
