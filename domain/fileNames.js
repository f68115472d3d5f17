const RESERVED_CHARACTERS = /[\\/:*?"<>|%#[\]^`{}\s]+/g;

/** Replaces the characters of `fileName` that are reserved in file systems or in file URIs. */
export function sanitizeFileName(fileName) {
  return fileName.replace(RESERVED_CHARACTERS, '-').replace(/^[.-]+(?=.+\.)/, '');
}
