import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from '../../domain/fileNames';

/** Writes `text` to the cache directory and opens the share sheet for that file. */
export async function saveTextFile({ fileName, mimeType, text }) {
  const file = new File(Paths.cache, sanitizeFileName(fileName));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
