import { initializeAuth } from 'firebase/auth';
import { runTransaction } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';

import { createBackend } from './backend';

// The emulators can neither leave a request unanswered nor reject an expired token.
jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/auth', () => ({ initializeAuth: jest.fn() }));
jest.mock('firebase/firestore', () => ({
  doc: jest.fn(),
  getFirestore: jest.fn(),
  runTransaction: jest.fn(),
}));
jest.mock('firebase/functions', () => ({ getFunctions: jest.fn(), httpsCallable: jest.fn() }));
jest.mock('./authPersistence', () => ({}));
jest.useFakeTimers();

const CONTEXT = { actorId: 'ana', now: 1, read: () => ({ createdBy: 'ana' }) };
const SERVER_REPLY = { results: [{ isMerged: false }], rows: [] };

const buildChange = (payload) => ({
  entity: 'task',
  entityId: 'brief',
  kind: 'update',
  deviceId: 'phone',
  createdAt: 1,
  payload,
});
const VALID_CHANGE = buildChange({ title: 'Write the brief' });
const UNENCODABLE_CHANGE = buildChange({ tags: { '@type': true } });

let backend, callApi, currentUser;

beforeEach(() => {
  currentUser = { uid: 'ana', getIdToken: jest.fn(async () => 'token') };
  callApi = jest.fn(async () => ({ data: SERVER_REPLY }));
  initializeAuth.mockReturnValue({ currentUser, authStateReady: async () => {} });
  httpsCallable.mockReturnValue(callApi);
  backend = createBackend({});
});

test('a direct write that gets no response is sent through the server', async () => {
  runTransaction.mockReturnValue(new Promise(() => {}));
  backend.sendChanges([VALID_CHANGE], CONTEXT);
  await jest.runAllTimersAsync();

  expect(callApi).toHaveBeenCalledTimes(1);
});

test('an invalid change is refused without a request', async () => {
  const { results } = await backend.sendChanges([UNENCODABLE_CHANGE, VALID_CHANGE], CONTEXT);

  expect(results).toMatchObject([{ refusal: { reason: 'invalid_input' } }]);
  expect(callApi).not.toHaveBeenCalled();
});

test('a batch ends before an invalid change', async () => {
  await backend.sendChanges([VALID_CHANGE, VALID_CHANGE, UNENCODABLE_CHANGE], CONTEXT);

  expect(callApi.mock.calls[0][0].input.changes).toEqual([VALID_CHANGE, VALID_CHANGE]);
});

test('an ID token that the server rejects is refreshed', async () => {
  callApi.mockRejectedValue({ code: 'functions/unauthenticated' });

  await expect(backend.openAccount('ana', {})).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(currentUser.getIdToken).toHaveBeenCalledWith(true);
});
