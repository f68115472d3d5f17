import { createBackoff } from './backoff';
import { followAccount } from './followAccount';

// A connection that fails sooner keeps backing off: a listener's error can recur on every attempt.
const STABLE_CONNECTION_MS = 10_000;

/** Keeps the listeners running, and starts them afresh after any failure. */
export function createConnection(userId, options) {
  const { remote, clock, serverClock, status, onConnected } = options;
  const backoff = createBackoff(clock);
  let attempt = null;

  function disconnect() {
    backoff.cancel();
    attempt?.stopFollowing?.();
    attempt = null;
    status.setState({ isCurrent: false });
  }

  async function connect() {
    disconnect();
    const thisAttempt = {};
    attempt = thisAttempt;
    let stableAt = Infinity;

    function handleCurrent() {
      stableAt = clock.getMonotonicTime() + STABLE_CONNECTION_MS;
      status.setState({ isOnline: true, isCurrent: true });
      onConnected();
    }

    function handleError(error) {
      if (attempt !== thisAttempt) return;
      if (clock.getMonotonicTime() >= stableAt) backoff.reset();
      disconnect();
      // A listener is denied when access ends. The next project list settles that; it is no outage.
      if (error.code !== 'permission-denied') status.setState({ isOnline: false });
      backoff.schedule(connect);
    }

    try {
      const { now } = await remote.openAccount();
      if (attempt !== thisAttempt) return;
      serverClock.synchronize(now);
      thisAttempt.stopFollowing = followAccount(userId, {
        ...options,
        getPastServerTime: serverClock.getPastTime,
        onCurrent: handleCurrent,
        onError: handleError,
      });
    } catch (error) {
      handleError(error);
    }
  }

  return {
    disconnect,
    reconnect() {
      backoff.reset();
      connect();
    },
  };
}
