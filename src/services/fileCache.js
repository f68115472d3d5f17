import { Directory, File, Paths } from 'expo-file-system';

import { sanitizeFileName } from '../../domain/fileNames';

const SHARE_DIRECTORY_NAME = 'outgoing';
// expo-document-picker and expo-image-picker copy each picked file into these.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

function deleteCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** A location for the one file that the share sheet is about to offer. */
export function prepareShareFile(fileName) {
  deleteCacheDirectory(SHARE_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME);
  directory.create();
  return new File(directory, sanitizeFileName(fileName));
}

/** Removes the copies of picked, opened and exported files. */
export function clearFileCache() {
  [SHARE_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES].forEach(deleteCacheDirectory);
}
