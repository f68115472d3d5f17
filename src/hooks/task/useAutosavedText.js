import { useCallback, useEffect, useRef, useState } from 'react';

import { subscribeToAppHide } from '../../services/appHide';
import { registerDirtyDraft } from '../../store/draftStore';

const AUTOSAVE_DELAY_MS = 600;
const MAX_AUTOSAVE_DELAY_MS = 5000;

/**
 * Drives a text field that saves itself after a pause, on blur, on unmount and when the app hides.
 *
 * From the first keystroke until blur the field shows its own draft, so no change to `storedText`
 * can move the cursor. `onSave(text, baseText)` receives the text that the draft started from or
 * last saved, and is never called with the two equal.
 */
export function useAutosavedText(storedText, onSave) {
  const [draft, setDraft] = useState(null);
  const pendingSave = useRef(null);
  const text = draft ?? storedText;

  /** Returns true if there was typing to save. */
  const flush = useCallback(() => {
    const save = pendingSave.current;
    if (!save) return false;
    pendingSave.current = null;
    clearTimeout(save.pauseTimer);
    clearTimeout(save.maxDelayTimer);
    if (save.text !== save.baseText) save.onSave(save.text, save.baseText);
    save.unregisterDraft();
    return true;
  }, []);

  function changeText(nextText) {
    const save = pendingSave.current ?? {
      baseText: text,
      maxDelayTimer: setTimeout(flush, MAX_AUTOSAVE_DELAY_MS),
      unregisterDraft: registerDirtyDraft(),
    };
    clearTimeout(save.pauseTimer);
    const pauseTimer = setTimeout(flush, AUTOSAVE_DELAY_MS);
    pendingSave.current = { ...save, text: nextText, onSave, pauseTimer };
    setDraft(nextText);
  }

  function endEditing() {
    flush();
    setDraft(null);
  }

  useEffect(() => {
    const unsubscribe = subscribeToAppHide(flush);
    return () => {
      unsubscribe();
      flush();
    };
  }, [flush]);

  return { text, changeText, endEditing };
}
