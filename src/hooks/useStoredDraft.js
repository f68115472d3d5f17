import { useEffect, useState } from 'react';

import { useEngine } from './data/useEngine';

// With full storage a draft still works, but only while its field is on screen.
const ignoreStorageError = () => {};

/** A text that stays on the device until it is cleared. `text` is null without a draft. */
export function useStoredDraft(key, projectId) {
  const { local } = useEngine();
  const [text, setText] = useState(null);

  useEffect(() => {
    const applyStoredText = (storedText) => setText((typedText) => typedText ?? storedText ?? null);
    local.get(key, { projectId }).then(applyStoredText, ignoreStorageError);
  }, [local, key, projectId]);

  return {
    text,
    setText(nextText) {
      setText(nextText);
      local.set(key, nextText, { projectId }).catch(ignoreStorageError);
    },
    clear() {
      setText(null);
      local.remove(key, { projectId }).catch(ignoreStorageError);
    },
  };
}
