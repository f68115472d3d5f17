/** Returns a function that refocuses the now focused element, unless another has the focus. */
export function captureFocus() {
  const element = document.activeElement;
  return () => {
    if (document.activeElement === document.body) element?.focus({ preventScroll: true });
  };
}
