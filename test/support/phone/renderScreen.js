import '../../../src/locales/i18n';

import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { timeoutManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createStore } from 'zustand/vanilla';

import { buildProject } from '../../../domain/projects';
import { buildTask } from '../../../domain/tasks/buildTask';
import { buildOwnTeam, buildUser } from '../../../domain/users';
import { SessionProvider } from '../../../src/hooks/data/SessionProvider';
import { navigationRef } from '../../../src/services/navigationRef';
import { openTabChannel } from '../../../src/services/tabChannel';
import { createAccountStorage } from '../../../src/sync/accountStorage';
import { createCopyStore } from '../../../src/sync/copyStore';
import { openEngine } from '../../../src/sync/openEngine';
import { createServerCopy } from '../../../src/sync/serverCopy';
import { ThemeContext } from '../../../src/theme/ThemeContext';
import { THEMES } from '../../../src/theme/themes';
import { clock } from '../../../src/services/clock';
import { createMemoryStore } from '../sync/memoryStore';

// react-query's five-minute cache timers would otherwise keep the test process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout,
  setInterval,
  clearInterval,
});

const Stack = createNativeStackNavigator();
const CONFIG = { appUrl: 'https://app.example.test' };

export const USER = buildUser(
  { id: 'ana', email: 'ana@example.test', displayName: 'Ana Diaz', timezone: 'UTC', weekStart: 1 },
  0
);
export const TEAM = buildOwnTeam(USER, 0);
export const PROJECT = buildProject(
  { id: 'launch', name: 'Launch' },
  { owner: USER, team: TEAM, now: 0 }
);

/** A task in PROJECT. `fields` needs an `id`, and otherwise has the shape of a change's payload. */
export function buildTestTask(fields) {
  const now = Date.now();
  return { ...buildTask(fields, { project: PROJECT, actorId: USER.id, now }), updatedAt: now };
}

async function createStoreWithCopy(rowsByEntity) {
  const keyValueStore = createMemoryStore({ values: new Map() });
  const copy = createServerCopy();
  const copyStore = createCopyStore(createAccountStorage(keyValueStore, USER.id), copy);
  await copyStore.load();
  copyStore.startWriting({ isTakeover: false });
  Object.entries(rowsByEntity).forEach(([entity, rows]) => copy.setRows(entity, rows));
  await copyStore.flush();
  return keyValueStore;
}

/** The real engine. It never connects, so edits stay queued. */
async function openTestEngine(userId, keyValueStore) {
  let idCount = 0;
  const engine = await openEngine(userId, {
    keyValueStore,
    clock,
    tabs: openTabChannel(),
    remote: { sendChanges: () => new Promise(() => {}), openAccount: () => new Promise(() => {}) },
    createId: () => `id${++idCount}`,
  });
  engine.status.setState({ isCurrent: true });
  return engine;
}

/**
 * A session for USER, whose copy holds TEAM and PROJECT unless `rows` replaces them.
 * `operations` maps an operation's name to its implementation, and `liveRows` a path to its rows.
 * `isFromCache` reports `liveRows` as unconfirmed by the server.
 * `account` and `storedValues` open another account on an existing device storage instead.
 */
export async function createTestSession(options) {
  const { rows, operations = {}, liveRows = {}, isFromCache = false, isSignedIn = true } = options;
  const { account = { userId: USER.id, email: USER.email }, storedValues } = options;
  const keyValueStore = storedValues
    ? createMemoryStore({ values: new Map(Object.entries(storedValues)) })
    : await createStoreWithCopy({ user: [USER], team: [TEAM], project: [PROJECT], ...rows });
  const engine = await openTestEngine(account.userId, keyValueStore);
  const actions = {
    signIn: jest.fn(),
    signUp: jest.fn(),
    signInWithToken: jest.fn(),
    signOut: jest.fn(),
  };
  const session = {
    actions,
    store: createStore(() =>
      isSignedIn ? { status: 'signedIn', account, engine } : { status: 'signedOut' }
    ),
    callOperation: async (name, input) => operations[name](input),
    loadBackend: async () => ({
      watchRows: ({ path }, { onChange }) => onChange({ rows: liveRows[path] ?? [], isFromCache }),
    }),
  };
  return { session, account, engine, actions };
}

/**
 * Renders a screen in a session from `createTestSession(sessionOptions)`.
 * Returns `{ engine, actions, onNavigate }`; `onNavigate` is called with `(name, params)`.
 */
export async function renderScreen(Screen, { params, services = {}, ...sessionOptions } = {}) {
  const { session, engine, actions } = await createTestSession(sessionOptions);
  const onNavigate = jest.fn();

  render(
    <SessionProvider session={session} config={CONFIG} services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ThemeContext value={THEMES.light}>
            <NavigationContainer
              ref={navigationRef}
              onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
              </Stack.Navigator>
            </NavigationContainer>
          </ThemeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </SessionProvider>
  );
  await act(async () => {});
  return { engine, actions, onNavigate };
}
