import { Workbox } from 'workbox-window';

import { HOUR_MS } from '../../../domain/days';

// Both calls fail offline. The app keeps running, and the next check tries again.
const ignoreFailure = () => {};

/**
 * Registers the service worker. When a new version has been downloaded, `onUpdateReady` receives
 * a function that switches to it and reloads. Returns a function that stops the update checks.
 */
export function watchForUpdates(serviceWorkerUrl, onUpdateReady) {
  // Private windows and embedded browsers can lack service workers.
  if (!navigator.serviceWorker) return undefined;

  const workbox = new Workbox(serviceWorkerUrl);
  const reloadPage = () => window.location.reload();

  async function applyUpdate() {
    const { waiting } = await navigator.serviceWorker.ready;
    if (waiting) {
      navigator.serviceWorker.addEventListener('controllerchange', reloadPage);
      workbox.messageSkipWaiting();
    } else {
      // Another window has already activated the new version.
      reloadPage();
    }
  }

  workbox.addEventListener('waiting', () => onUpdateReady(applyUpdate));
  workbox.register().catch(ignoreFailure);

  const timer = setInterval(() => workbox.update().catch(ignoreFailure), HOUR_MS);
  return () => clearInterval(timer);
}
