import { MINUTE_MS } from '../../domain/days';
import { createDevice } from '../../test/support/sync/createDevice';
import { createMemoryRemote } from '../../test/support/sync/memoryRemote';
import { createSimulation } from '../../test/support/sync/createSimulation';

let scheduler, connectionCount, hasMissingIndex, commentListenerHandlers;

const MISSING_INDEX_ERROR = { code: 'failed-precondition' };

/** `remote`, except that it counts connections and can fail its comment listeners. */
function instrumentRemote(remote) {
  return {
    ...remote,
    openAccount() {
      connectionCount += 1;
      return remote.openAccount();
    },
    listen(query, handlers) {
      if (query.entity === 'comment') {
        commentListenerHandlers = handlers;
        if (hasMissingIndex) scheduler.schedule(() => handlers.onError(MISSING_INDEX_ERROR), 50);
      }
      return remote.listen(query, handlers);
    },
  };
}

beforeEach(async () => {
  const simulation = createSimulation();
  const { server, createId } = simulation;
  scheduler = simulation.scheduler;
  connectionCount = 0;
  hasMissingIndex = true;
  const createRemote = (connection) =>
    instrumentRemote(createMemoryRemote({ ...connection, server, scheduler }));
  await createDevice('ben', { scheduler, createId, createRemote }).openTab();
  await scheduler.advance(MINUTE_MS);
});

test('a listener that fails on every connection is retried at the longest interval', async () => {
  connectionCount = 0;
  await scheduler.advance(MINUTE_MS);

  // That interval is 7.5 to 15 seconds.
  expect(connectionCount).toBeGreaterThanOrEqual(3);
  expect(connectionCount).toBeLessThanOrEqual(8);
});

test('a failure after a stable connection is retried at the shortest interval', async () => {
  hasMissingIndex = false;
  await scheduler.advance(MINUTE_MS);
  connectionCount = 0;
  commentListenerHandlers.onError({ code: 'unavailable' });
  await scheduler.advance(500);

  expect(connectionCount).toBe(1);
});
