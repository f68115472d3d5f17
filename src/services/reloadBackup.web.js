/**
 * Carries changes across a reload that interrupts their IndexedDB write.
 * sessionStorage is synchronous and belongs to one tab, so only the next page replays them.
 */
export function createReloadBackup(userId) {
  const key = `fourmost/${userId}/unsaved`;
  const controller = new AbortController();

  return {
    /** Returns the previous page's changes, and backs up `getChanges()` when this page unloads. */
    open(getChanges) {
      const storeChanges = () => sessionStorage.setItem(key, JSON.stringify(getChanges()));
      window.addEventListener('pagehide', storeChanges, { signal: controller.signal });
      const changes = JSON.parse(sessionStorage.getItem(key)) ?? [];
      sessionStorage.removeItem(key);
      return changes;
    },

    close: () => controller.abort(),
  };
}
