// Phones restore the focus themselves when a modal closes.
export function captureFocus() {
  return () => {};
}

export function keepDisabledButtonFocused() {}

export function hasKeyboardFocus() {
  return false;
}
