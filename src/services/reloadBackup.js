/** A phone lets storage writes finish after the app is hidden, so it needs no backup. */
export function createReloadBackup() {
  return undefined;
}
