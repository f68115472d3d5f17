import { createMemoryStore } from '../../test/support/sync/memoryStore';
import { createSession } from './createSession';
import { createSyncStatus } from './syncStatus';

const ANA = { userId: 'ana', email: 'ana@example.test' };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

async function startSession({ downloadBackend = async () => {} } = {}) {
  const values = new Map([['v1/account', JSON.stringify(ANA)]]);
  const auth = { watchUser: jest.fn(() => () => {}), signOut: jest.fn() };
  const session = createSession({
    keyValueStore: createMemoryStore({ values }),
    clock: { setTimeout: queueMicrotask, clearTimeout() {}, getJitter: () => 0 },
    loadBackend: () => downloadBackend().then(() => ({ auth })),
    openAccountEngine: async () => ({
      status: createSyncStatus(),
      retry: jest.fn(),
      close: jest.fn(),
      erase: jest.fn(),
    }),
  });
  session.start();
  await flushPromises();
  const reportUser = (user) => auth.watchUser.mock.calls[0][0](user);
  return { ...session, engine: session.store.getState().engine, reportUser };
}

test('the stored account opens before Firebase has loaded', async () => {
  const { store } = await startSession({ downloadBackend: () => new Promise(() => {}) });

  expect(store.getState()).toMatchObject({ status: 'signedIn', account: ANA });
});

test('a failed download of Firebase is retried with no network event', async () => {
  const downloadBackend = jest.fn(async () => {}).mockRejectedValueOnce(new Error('Status 503'));
  await startSession({ downloadBackend });

  expect(downloadBackend).toHaveBeenCalledTimes(2);
});

test('an expired session keeps the data on the device', async () => {
  const { store, engine, reportUser } = await startSession();
  await reportUser(null);

  expect(store.getState()).toMatchObject({ status: 'signedOut', isExpired: true });
  expect(engine.erase).not.toHaveBeenCalled();
});

test('signing out erases the data on the device', async () => {
  const { store, engine, actions } = await startSession();
  await actions.signOut();

  expect(store.getState()).toMatchObject({ status: 'signedOut', isExpired: false });
  expect(engine.erase).toHaveBeenCalled();
});

test('another user gets an engine of their own', async () => {
  const { store, engine, reportUser } = await startSession();
  await reportUser({ userId: 'ben', email: 'ben@example.test' });

  expect(engine.close).toHaveBeenCalled();
  expect(store.getState().engine).not.toBe(engine);
});
