/** Phones have no mouse events. */
export function suppressUnmatchedMouseUp() {
  return () => {};
}
