import { createBackoff } from './backoff';
import { followAccount } from './followAccount';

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

  function handleCurrent() {
    status.setState({ isOnline: true, isCurrent: true });
    onConnected();
  }

  async function connect() {
    disconnect();
    const thisAttempt = {};
    attempt = thisAttempt;

    function handleError(error) {
      if (attempt !== thisAttempt) return;
      // A listener is denied when access ends. The next project list settles that; it is no outage.
      const isOutage = error.code !== 'permission-denied';
      if (isOutage && status.getState().isCurrent) backoff.reset();
      disconnect();
      if (isOutage) status.setState({ isOnline: false });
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
