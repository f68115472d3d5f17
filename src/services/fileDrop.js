/** Phones receive files through the pickers only. */
export function subscribeToFileDrop() {
  return () => {};
}
