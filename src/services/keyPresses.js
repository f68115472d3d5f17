/** React Native has no app-wide key events on phones; see the web twin. */
export function subscribeToKeyPresses() {
  return () => {};
}
