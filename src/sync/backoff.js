const FIRST_DELAY_MS = 500;
const MAX_DELAY_MS = 15_000;

/** Schedules retries at doubling, randomised intervals, so that devices do not retry in step. */
export function createBackoff(clock) {
  let failureCount = 0;
  let timer = null;

  function cancel() {
    clock.clearTimeout(timer);
    timer = null;
  }

  return {
    cancel,
    isWaiting: () => timer !== null,

    schedule(retry) {
      cancel();
      const delay = Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
      failureCount += 1;
      timer = clock.setTimeout(
        () => {
          timer = null;
          retry();
        },
        (delay * (1 + clock.getJitter())) / 2
      );
    },

    reset() {
      cancel();
      failureCount = 0;
    },
  };
}
