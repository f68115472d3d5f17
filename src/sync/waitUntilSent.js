const isSettled = ({ isOnline, isCurrent, pendingCount, hasStorageError }) =>
  !isOnline || hasStorageError || (isCurrent && pendingCount === 0);

/**
 * Resolves once the account is open and its queue is empty, or that cannot happen now.
 * A server operation waits for this, since it may name a row that was created offline.
 */
export function waitUntilSent(status) {
  if (isSettled(status.getState())) return Promise.resolve();
  return new Promise((resolve) => {
    const unsubscribe = status.subscribe((state) => {
      if (!isSettled(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
