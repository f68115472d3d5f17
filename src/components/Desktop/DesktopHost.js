/** The desktop app is the installed web build, so a phone has nothing to host. */
export function DesktopHost() {
  return null;
}
