/** Returns a function that refocuses the now focused element, unless another has the focus. */
export function captureFocus() {
  const element = document.activeElement;
  return () => {
    if (document.activeElement === document.body) element?.focus({ preventScroll: true });
  };
}

/** True when the focused element was reached by keyboard, not by pointer. */
export function hasKeyboardFocus() {
  return document.activeElement.matches(':focus-visible');
}
