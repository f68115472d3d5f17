/** Phones have no mouse events; see the web twin. */
export function suppressUnmatchedMouseUp() {
  return () => {};
}
