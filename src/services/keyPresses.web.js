import { getKeyName } from './keyNames';

const TEXT_ENTRY = 'input, textarea, select, [contenteditable]';

/**
 * Calls `onKeyPress({ key, hasCommandKey, isTyping })` for each key press that no control and no
 * open dialog has taken. A result of true prevents the browser's own action.
 */
export function subscribeToKeyPresses(onKeyPress) {
  function handleKeyDown(event) {
    if (!event.key || event.defaultPrevented || event.altKey || event.isComposing) return;
    if (document.querySelector('[aria-modal="true"]')) return;
    const hasCommandKey = event.ctrlKey || event.metaKey;
    if (hasCommandKey && event.shiftKey) return;
    if (onKeyPress({ key: getKeyName(event), hasCommandKey, isTyping: isTyping(event) })) {
      event.preventDefault();
    }
  }

  const abortController = new AbortController();
  const { signal } = abortController;
  // A text input stops its key events from bubbling, so those are read in the capture phase.
  window.addEventListener('keydown', (event) => isTyping(event) && handleKeyDown(event), {
    signal,
    capture: true,
  });
  window.addEventListener('keydown', (event) => !isTyping(event) && handleKeyDown(event), {
    signal,
  });
  return () => abortController.abort();
}

function isTyping({ target }) {
  return target instanceof Element && target.matches(TEXT_ENTRY);
}
