import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  getFirestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import pLimit from 'p-limit';

import { createAuthService } from './auth';
import { authPersistence } from './authPersistence';
import { createServiceError, throwServiceError } from './errors';
import { fetchPage, listen, watchRows } from './queries';
import { sendChanges } from './sendChanges';

const OPERATION_TIMEOUT_MS = 120_000;
// Sync calls are retried, so waiting long for one only delays noticing an outage.
const SYNC_TIMEOUT_MS = 30_000;

// Pages of every project at once would hold up live updates, which share their connection.
const MAX_CONCURRENT_PAGE_COUNT = 6;

let clientAppCount = 0;

function connectEmulators({ auth, db, functions }, { host, ports }) {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(db, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
}

function initializeServices(config, { appName, persistence }) {
  const app = initializeApp(config.firebase, appName);
  const auth = initializeAuth(app, { persistence });
  const services = { app, auth, db: getFirestore(app), functions: getFunctions(app) };
  if (config.emulators) connectEmulators(services, config.emulators);
  return services;
}

export function createBackend(config) {
  const { auth, db, functions } = initializeServices(config, {
    persistence: authPersistence,
  });
  const authService = createAuthService(auth);
  const limitPageFetches = pLimit(MAX_CONCURRENT_PAGE_COUNT);
  let hasConnected = false;

  async function callOperation(operation, input, timeout = OPERATION_TIMEOUT_MS) {
    const refreshToken = auth.currentUser?.refreshToken;
    try {
      return (await httpsCallable(functions, 'api', { timeout })({ operation, input })).data;
    } catch (sdkError) {
      const error = createServiceError(sdkError);
      const isSameSession = refreshToken === auth.currentUser?.refreshToken;
      if (error.reason === 'session_expired' && isSameSession) await authService.signOut();
      // The SDK times a token's expiry on the device's clock, which can have been set back since.
      if (error.code === 'unauthenticated')
        await auth.currentUser?.getIdToken(true).catch(throwServiceError);
      throw error;
    }
  }

  /** Refuses to send one account's queue with the token of another, who has just signed in. */
  async function callAsUser(userId, operation, input) {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== userId) {
      throw createServiceError({ code: 'unauthenticated', message: `${userId} is signed out` });
    }
    return callOperation(operation, input, SYNC_TIMEOUT_MS);
  }

  async function openAccount(userId, profile) {
    const reply = await callAsUser(userId, 'account.open', profile);
    if (hasConnected) {
      // Left alone, the SDK takes several seconds to notice that the network is back.
      await disableNetwork(db);
      await enableNetwork(db);
    }
    hasConnected = true;
    return reply;
  }

  return {
    auth: authService,
    callOperation,
    openAccount,
    listen: (query, handlers) => listen(db, query, handlers),
    watchRows: (query, handlers) => watchRows(db, query, handlers),
    fetchPage: (query, pageToken) => limitPageFetches(() => fetchPage(db, query, pageToken)),
    sendChanges(changes, context) {
      const call = (operation, input) => callAsUser(context.actorId, operation, input);
      return sendChanges({ db, callOperation: call }, changes, context);
    },
  };
}

/** A second, in-memory Firebase app, so that a client link does not replace a user's session. */
export async function createClientBackend(config, token) {
  clientAppCount += 1;
  const options = { appName: `client-${clientAppCount}`, persistence: inMemoryPersistence };
  const { app, auth, db, functions } = initializeServices(config, options);
  await createAuthService(auth).signInWithToken(token);
  const callApi = httpsCallable(functions, 'api');
  return {
    listen: (query, handlers) => listen(db, query, handlers),
    watchRows: (query, handlers) => watchRows(db, query, handlers),
    callOperation: (operation, input) =>
      callApi({ operation, input }).then(({ data }) => data, throwServiceError),
    close: () => deleteApp(app),
  };
}
