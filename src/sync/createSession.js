import { createStore } from 'zustand/vanilla';

import { parseStoredJson } from './accountStorage';
import { createBackoff } from './backoff';

// Remembered apart from Firebase's session, which needs the SDK and may wait for the network.
const ACCOUNT_KEY = 'v1/account';
const SIGNED_OUT = { status: 'signedOut', account: null, engine: null };

/** Who is signed in, and their sync engine. `openAccountEngine(account)` opens one. */
export function createSession({ keyValueStore, clock, loadBackend, openAccountEngine }) {
  const store = createStore(() => ({ ...SIGNED_OUT, status: 'loading', isExpired: false }));
  const backoff = createBackoff(clock);
  let lastTransition = Promise.resolve();
  let signUpName;
  let stopWatchingUser;

  // Auth events and the user's own actions must not interleave.
  function runInOrder(transition) {
    lastTransition = lastTransition.then(transition).catch((error) => store.setState({ error }));
    return lastTransition;
  }

  const readStoredAccount = async () => parseStoredJson(await keyValueStore.get(ACCOUNT_KEY));

  async function enterAccount(account) {
    const engine = await openAccountEngine(account);
    store.setState({ status: 'signedIn', account, engine, isExpired: false });
  }

  async function handleSignedIn(user) {
    const { account: currentAccount, engine } = store.getState();
    if (user.userId !== currentAccount?.userId) {
      await engine?.close();
      const account = { ...user, displayName: signUpName };
      // With full storage, the next start only has to wait for Firebase's session.
      await keyValueStore.setMany([[ACCOUNT_KEY, JSON.stringify(account)]]).catch(() => {});
      await enterAccount(account);
    }
    store.getState().engine.retry();
  }

  /** The session ended without this tab signing out, so the copy and the queue are kept. */
  async function handleSessionEnded() {
    const { engine } = store.getState();
    if (!engine) return store.setState(SIGNED_OUT);
    // A sign-out in another tab has already forgotten the account.
    store.setState({ ...SIGNED_OUT, isExpired: Boolean(await readStoredAccount()) });
    await keyValueStore.removeMany([ACCOUNT_KEY]);
    await engine.close();
  }

  async function connectBackend() {
    const backend = await loadBackend();
    stopWatchingUser ??= backend.auth.watchUser((user) =>
      runInOrder(() => (user ? handleSignedIn(user) : handleSessionEnded()))
    );
    return backend;
  }

  /** Call when the network or the app comes back. */
  async function reconnect() {
    if (stopWatchingUser) return store.getState().engine?.retry();
    try {
      await connectBackend();
    } catch {
      // In a browser the SDK is a separate download, which can fail.
      backoff.schedule(reconnect);
      const { engine } = store.getState();
      if (engine) engine.status.setState({ isOnline: false });
      else store.setState(SIGNED_OUT);
    }
  }

  const actions = {
    signIn: async (credentials) => (await connectBackend()).auth.signIn(credentials),

    async signUp({ displayName, ...credentials }) {
      signUpName = displayName;
      try {
        await (await connectBackend()).auth.signUp(credentials);
        await lastTransition;
      } finally {
        signUpName = undefined;
      }
    },

    async signInWithToken(token) {
      const user = await (await connectBackend()).auth.signInWithToken(token);
      // Firebase reports no change of user when the same account gets a new session.
      await runInOrder(() => handleSignedIn(user));
    },

    async signOut() {
      const backend = await connectBackend();
      await runInOrder(async () => {
        const { engine } = store.getState();
        await keyValueStore.removeMany([ACCOUNT_KEY]);
        await engine?.erase();
        await backend.auth.signOut();
        store.setState({ ...SIGNED_OUT, isExpired: false });
      });
    },
  };

  return {
    store,
    actions,
    reconnect,

    async start() {
      await runInOrder(async () => {
        const account = await readStoredAccount();
        if (account?.userId) await enterAccount(account);
      });
      await reconnect();
    },

    stop() {
      backoff.cancel();
      stopWatchingUser?.();
      stopWatchingUser = undefined;
      return runInOrder(async () => {
        await store.getState().engine?.close();
        store.setState(store.getInitialState());
      });
    },
  };
}
