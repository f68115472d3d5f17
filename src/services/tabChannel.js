/** A phone runs one copy of the app: it always leads, and has nobody to send messages to. */
export function openTabChannel() {
  let lastTask = Promise.resolve();

  return {
    runExclusive(task) {
      const result = lastTask.then(task);
      lastTask = result.catch(() => {});
      return result;
    },
    requestLeadership: async () => ({ isImmediate: true, granted: Promise.resolve() }),
    broadcast() {},
    subscribe() {},
    close() {},
  };
}
