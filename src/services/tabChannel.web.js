/** Locks and messages between the browser tabs that have one account open. */
export function openTabChannel(userId) {
  const channel = new BroadcastChannel(`fourmost/${userId}`);
  const leaderLockName = `fourmost/${userId}/leader`;
  const closed = Promise.withResolvers();
  let isClosed = false;

  /** Resolves with whether the lock was granted. It is then held until the tab closes. */
  function acquireLeaderLock(options) {
    return new Promise((resolve) => {
      navigator.locks.request(leaderLockName, options, (lock) => {
        resolve(Boolean(lock));
        return lock && closed.promise;
      });
    });
  }

  return {
    runExclusive: (task) => navigator.locks.request(`fourmost/${userId}/queue`, task),

    async requestLeadership() {
      const isImmediate = await acquireLeaderLock({ ifAvailable: true });
      return { isImmediate, granted: isImmediate ? Promise.resolve() : acquireLeaderLock({}) };
    },

    broadcast(message) {
      if (!isClosed) channel.postMessage(message);
    },

    subscribe(handleMessage) {
      channel.onmessage = (event) => handleMessage(event.data);
    },

    close() {
      isClosed = true;
      channel.close();
      closed.resolve();
    },
  };
}
