import { createRandom } from './random.js';

const START_TIME = Date.UTC(2027, 0, 4, 9);
const MAX_EVENT_COUNT = 1_000_000;

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** Virtual time and seeded randomness: the same seed gives the same order of events. */
export function createScheduler(seed) {
  const events = [];
  let now = START_TIME;

  function schedule(callback, delay) {
    const event = { time: now + Math.round(delay), callback, isCancelled: false };
    events.splice(events.findLastIndex(({ time }) => time <= event.time) + 1, 0, event);
    return event;
  }

  /** Runs events in order until `isDone()` holds or `duration` has passed. */
  async function advance(duration, isDone = () => false) {
    const endTime = now + duration;
    for (let eventCount = 0; eventCount < MAX_EVENT_COUNT; eventCount++) {
      await flushPromises();
      if (isDone()) return;
      if (events.length === 0 || events[0].time > endTime) {
        now = endTime;
        return;
      }
      const event = events.shift();
      now = event.time;
      if (!event.isCancelled) event.callback();
    }
    throw new Error(`More than ${MAX_EVENT_COUNT} events in ${duration} ms with seed ${seed}`);
  }

  return {
    ...createRandom(seed),
    schedule,
    advance,
    getNow: () => now,

    /** Runs events until `promise` settles, and returns its value. */
    async runUntilSettled(promise) {
      let isSettled = false;
      const markSettled = () => (isSettled = true);
      promise.then(markSettled, markSettled);
      await advance(60_000, () => isSettled);
      return promise;
    },
  };
}
