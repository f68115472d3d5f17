import { useEffect, useEffectEvent } from 'react';

import { subscribeToKeyPresses } from '../../services/keyPresses';
import { useShortcutStore } from '../../store/shortcutStore';

/**
 * Binds `shortcuts`, each `{ key, run, hasCommandKey?, worksWhileTyping? }`, across the window.
 * The command key is Ctrl or ⌘.
 */
export function useShortcuts(shortcuts) {
  const handleKeyPress = useEffectEvent(({ key, hasCommandKey, isTyping }) => {
    const isSingleCharacter = key.length === 1 && !hasCommandKey;
    if (isSingleCharacter && !useShortcutStore.getState().allowsSingleKeys) return false;

    const shortcut = shortcuts.find(
      (candidate) => candidate.key === key && Boolean(candidate.hasCommandKey) === hasCommandKey
    );
    if (!shortcut || (isTyping && !shortcut.worksWhileTyping)) return false;
    shortcut.run();
    return true;
  });

  useEffect(() => subscribeToKeyPresses((keyPress) => handleKeyPress(keyPress)), []);
}
