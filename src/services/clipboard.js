import * as Clipboard from 'expo-clipboard';

/** Resolves to false if the platform refused to write `text` to the clipboard. */
export function copyText(text) {
  return Clipboard.setStringAsync(text);
}
