// An app added to a phone's home screen is also standalone, but has no mouse.
const desktopWindowQuery = window.matchMedia('(display-mode: standalone) and (pointer: fine)');

// The browser fires this event soon after loading, long before Settings is opened.
let installEvent = null;
window.addEventListener('beforeinstallprompt', (event) => {
  event.preventDefault();
  installEvent = event;
});

/** Shows the browser's install dialog. Returns false when the browser offers none. */
export function promptInstall() {
  if (!installEvent) return false;
  installEvent.prompt();
  installEvent = null;
  return true;
}

export function isDesktopWindow() {
  return desktopWindowQuery.matches;
}

export function subscribeToWindowMode(listener) {
  desktopWindowQuery.addEventListener('change', listener);
  return () => desktopWindowQuery.removeEventListener('change', listener);
}

export function openInBrowser() {
  window.open(window.location.href, '_blank', 'noopener');
}
