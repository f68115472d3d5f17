/** A phone has no dialog that installs the desktop app. */
export function promptInstall() {
  return false;
}
