import { findChromium } from '../../dev/launcher/executables.js';

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };

export function getLaunchOptions(chromiumOptions) {
  return {
    executablePath: findChromium(chromiumOptions),
    // After a network error the Firestore SDK requests an image from Google to test the connection.
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ],
  };
}

/** Keeps Metro from reloading the pages of `context` when a source file changes. */
export function blockHotReload(context) {
  return context.routeWebSocket(/\/(hot|message)$/, () => {});
}
