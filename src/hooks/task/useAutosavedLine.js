import { toSingleLine } from '../../../domain/text/plainText';
import { useAutosavedText } from './useAutosavedText';

/** `useAutosavedText` for a required one-line text. A blank draft is never saved. */
export function useAutosavedLine(storedLine, onSave) {
  return useAutosavedText(storedLine, (text, baseText) => {
    const line = toSingleLine(text);
    if (line && line !== toSingleLine(baseText)) onSave(line);
  });
}
