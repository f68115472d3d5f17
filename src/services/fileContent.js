import { File } from 'expo-file-system';

export function readFileAsBase64(uri) {
  return new File(uri).base64();
}
