import { useCallback, useEffect, useRef, useState } from 'react';

import { subscribeToAppHide } from '../../services/appHide';
import { registerDirtyDraft } from '../../store/draftStore';

export const AUTOSAVE_DELAY_MS = 600;

/**
 * Drives a text field that saves itself after a pause, on blur, on unmount and when the app hides.
 *
 * From the first keystroke until blur the field shows its own draft, so no change to `storedText`
 * can move the cursor. `onSave(text, baseText)` receives the text that the draft started from or
 * last saved, and is never called with the two equal.
 */
export function useAutosavedText(storedText, onSave) {
  const [draft, setDraft] = useState(null);
  const [isDirty, setIsDirty] = useState(false);
  const pendingSave = useRef(null);
  const text = draft ?? storedText;

  const flush = useCallback(() => {
    const save = pendingSave.current;
    if (!save) return;
    pendingSave.current = null;
    clearTimeout(save.timer);
    if (save.text !== save.baseText) save.onSave(save.text, save.baseText);
    setIsDirty(false);
  }, []);

  function changeText(nextText) {
    const previousSave = pendingSave.current;
    clearTimeout(previousSave?.timer);
    pendingSave.current = {
      text: nextText,
      baseText: previousSave?.baseText ?? text,
      onSave,
      timer: setTimeout(flush, AUTOSAVE_DELAY_MS),
    };
    setDraft(nextText);
    setIsDirty(true);
  }

  function endEditing() {
    flush();
    setDraft(null);
  }

  useEffect(() => subscribeToAppHide(flush), [flush]);
  useEffect(() => flush, [flush]);
  useEffect(() => (isDirty ? registerDirtyDraft() : undefined), [isDirty]);

  return { text, changeText, endEditing };
}
