import { shareAsync } from 'expo-sharing';

import { prepareShareFile } from './fileCache';

/** Writes `text` to the cache directory and opens the share sheet for that file. */
export async function saveTextFile({ fileName, mimeType, text }) {
  const file = prepareShareFile(fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}
