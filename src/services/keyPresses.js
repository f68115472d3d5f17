/** React Native has no app-wide key events on phones. */
export function subscribeToKeyPresses() {
  return () => {};
}
