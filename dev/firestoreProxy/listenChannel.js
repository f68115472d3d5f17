// Between two polls a live page has no request open, but only for a moment.
const IDLE_TIMEOUT_MS = 20_000;
// The SDK itself aborts a poll when it switches to long polling, and starts the next at once.
const ABORT_TIMEOUT_MS = 500;

function readMessages(form) {
  const count = Number(form.get('count'));
  return Array.from({ length: count }, (_, index) => JSON.parse(form.get(`req${index}___data__`)));
}

/** One WebChannel session of the Firestore web SDK, and the listeners ("targets") that it holds. */
export function createListenChannel({ channelUrl, sessionId, onClosed }) {
  const targetIds = new Set();
  let messageCount = 0;
  let openPollCount = 0;
  let closing;
  let idleTimer = setTimeout(close, IDLE_TIMEOUT_MS);

  function post(parameters, body) {
    const url = new URL(channelUrl);
    Object.entries({ SID: sessionId, ...parameters }).forEach((pair) =>
      url.searchParams.set(...pair)
    );
    return fetch(url, { method: 'POST', body }).then((response) => response.text());
  }

  async function removeTargetsAndTerminate() {
    const database = channelUrl.searchParams.get('database');
    const form = new URLSearchParams({ count: targetIds.size, ofs: messageCount });
    [...targetIds].forEach((removeTarget, index) =>
      form.set(`req${index}___data__`, JSON.stringify({ database, removeTarget }))
    );
    if (targetIds.size > 0) await post({ AID: 0 }, form);
    await post({ TYPE: 'terminate' });
  }

  function close() {
    clearTimeout(idleTimer);
    // The requests fail when the emulator is shutting down, which ends its listeners anyway.
    closing ??= removeTargetsAndTerminate().then(onClosed, onClosed);
    return closing;
  }

  return {
    close,

    /** Takes the form of a request that the SDK sent. A repeated request changes nothing. */
    recordMessages(form) {
      const messages = readMessages(form);
      messageCount = Math.max(messageCount, Number(form.get('ofs')) + messages.length);
      for (const { addTarget, removeTarget } of messages) {
        if (addTarget) targetIds.add(addTarget.targetId);
        else targetIds.delete(removeTarget);
      }
    },

    /** Takes the response on which the SDK receives messages. A page that is gone aborts it. */
    watchPoll(response) {
      openPollCount += 1;
      clearTimeout(idleTimer);
      response.on('close', () => {
        openPollCount -= 1;
        if (openPollCount > 0) return;
        idleTimer = setTimeout(
          close,
          response.writableFinished ? IDLE_TIMEOUT_MS : ABORT_TIMEOUT_MS
        );
      });
    },
  };
}
