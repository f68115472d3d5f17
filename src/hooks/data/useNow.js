import { useSyncExternalStore } from 'react';

import { MINUTE_MS } from '../../../domain/days';

const listeners = new Set();
let now = 0;
let timer;

const toMinute = (instant) => Math.floor(instant / MINUTE_MS);

function getNow() {
  if (toMinute(Date.now()) !== toMinute(now)) now = Date.now();
  return now;
}

function scheduleTick() {
  timer = setTimeout(
    () => {
      scheduleTick();
      listeners.forEach((listener) => listener());
    },
    MINUTE_MS - (Date.now() % MINUTE_MS) + 1
  );
}

function subscribeToMinutes(listener) {
  if (listeners.size === 0) scheduleTick();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearTimeout(timer);
  };
}

/** The current time, updated as each minute starts. All callers share one timer. */
export function useNow() {
  return useSyncExternalStore(subscribeToMinutes, getNow);
}
