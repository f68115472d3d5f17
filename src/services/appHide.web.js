/**
 * Calls `listener` when the page is hidden or about to unload. Returns the unsubscriber.
 * `listener` returns true if it started a write, which closing the tab would interrupt.
 */
export function subscribeToAppHide(listener) {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  const confirmUnload = (event) => listener() && event.preventDefault();
  document.addEventListener('visibilitychange', () => document.hidden && listener(), options);
  window.addEventListener('pagehide', listener, options);
  window.addEventListener('beforeunload', confirmUnload, options);
  return () => controller.abort();
}
