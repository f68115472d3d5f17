/** A lock that a stopped tab releases, as a browser's locks are. */
function createLock() {
  let requests = [];

  function release(isReleased) {
    const [holder] = requests;
    requests = requests.filter((request) => !isReleased(request));
    if (requests[0] !== holder) requests[0]?.grant();
  }

  return {
    isFree: () => requests.length === 0,
    releaseAll: (tabProcess) => release((request) => request.tabProcess === tabProcess),

    /** Resolves to a function that releases the lock. */
    acquire: (tabProcess) =>
      new Promise((resolve) => {
        const releaseRequest = () => release((other) => other === request);
        const request = {
          tabProcess,
          grant: () => tabProcess.schedule(() => resolve(releaseRequest), 0),
        };
        if (requests.push(request) === 1) request.grant();
      }),
  };
}

/** Returns `openTabChannel(tabProcess)` for the tabs of one account on one device. */
export function createTabGroup(getLatency) {
  const queueLock = createLock();
  const leaderLock = createLock();
  const handlers = new Map();

  return (tabProcess) => ({
    async runExclusive(task) {
      const release = await queueLock.acquire(tabProcess);
      return task().finally(release);
    },

    requestLeadership: async () => ({
      isImmediate: leaderLock.isFree(),
      granted: leaderLock.acquire(tabProcess),
    }),

    broadcast(message) {
      for (const [receiver, { handleMessage, inbox }] of handlers) {
        if (receiver === tabProcess) continue;
        inbox.push(message);
        receiver.schedule(() => handleMessage(inbox.shift()), getLatency());
      }
    },

    subscribe: (handleMessage) => handlers.set(tabProcess, { handleMessage, inbox: [] }),

    close() {
      handlers.delete(tabProcess);
      queueLock.releaseAll(tabProcess);
      leaderLock.releaseAll(tabProcess);
    },
  });
}
