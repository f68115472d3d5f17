/** Time, timers and randomness for the sync engine, which tests replace with seeded ones. */
export const clock = {
  getWallTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
  getJitter: () => Math.random(),
  setTimeout: (callback, delay) => setTimeout(callback, delay),
  clearTimeout: (timer) => clearTimeout(timer),
};
