/** Returns a function that refocuses the now focused element, unless another has the focus. */
export function captureFocus() {
  const element = document.activeElement;
  return () => {
    if (document.activeElement === document.body) element?.focus({ preventScroll: true });
  };
}

/**
 * A browser blurs a button with the `disabled` attribute at its next frame. Without the attribute,
 * a disabled Pressable still has `aria-disabled` and ignores presses.
 */
export function keepDisabledButtonFocused() {
  const element = document.activeElement;
  if (element.matches('button:disabled')) element.removeAttribute('disabled');
}

/** True when the focused element was reached by keyboard, not by pointer. */
export function hasKeyboardFocus() {
  return document.activeElement.matches(':focus-visible');
}

/** False for an element of a covered screen, which stays laid out with `visibility: hidden`. */
export function isVisible(element) {
  return Boolean(element?.isConnected) && getComputedStyle(element).visibility === 'visible';
}

/** If no visible element has the focus, gives it to `lastFocused`, or else to `scene`'s heading. */
export function recoverFocus(scene, lastFocused) {
  if (document.activeElement !== document.body && isVisible(document.activeElement)) return;
  if (isVisible(lastFocused)) {
    lastFocused.focus({ preventScroll: true });
    return;
  }
  const heading = [...scene.querySelectorAll('h1')].find(isVisible);
  if (!heading) return;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}
