/** Calls `listener` when the page is hidden or about to unload. Returns the unsubscriber. */
export function subscribeToAppHide(listener) {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  document.addEventListener('visibilitychange', () => document.hidden && listener(), options);
  window.addEventListener('pagehide', listener, options);
  // Fires before the next page is requested, which leaves IndexedDB time to commit.
  window.addEventListener('beforeunload', listener, options);
  return () => controller.abort();
}
