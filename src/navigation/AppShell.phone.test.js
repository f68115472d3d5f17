import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';

import { buildTestTask, createTestSession } from '../../test/support/phone/renderScreen';
import { SessionProvider } from '../hooks/data/SessionProvider';
import { navigationRef } from '../services/navigationRef';
import { AppShell } from './AppShell';

jest.mock('expo-linking', () => ({ createURL: () => 'fourmost://' }));

// The tab navigator sets state from a timer after each transition, which would fire outside act().
jest.useFakeTimers();

async function renderShell({ initialUrl = null, isSignedIn = true } = {}) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const rows = { task: [buildTestTask({ id: 'a', title: 'Order stickers' })] };
  const testSession = await createTestSession({ rows, isSignedIn });
  // A current session would preload every lazy screen during the test.
  testSession.engine.status.setState({ isCurrent: false });
  render(
    <SessionProvider session={testSession.session} config={{}} services={{}}>
      <AppShell />
    </SessionProvider>
  );
  await act(async () => {});
  return testSession;
}

const navigateTo = (name, params) => act(async () => navigationRef.navigate(name, params));
const goBack = () => act(async () => navigationRef.goBack());

test('navigating to Home from a task leaves no screen to go back to', async () => {
  await renderShell();
  await navigateTo('Project', { projectId: 'launch' });
  await navigateTo('Task', { taskId: 'a' });

  await navigateTo('Home');

  expect(screen.getByText('Due soon')).toBeOnTheScreen();
  expect(navigationRef.canGoBack()).toBe(false);
});

test('a deep link opens after sign-in', async () => {
  const { session, account, engine } = await renderShell({
    initialUrl: 'fourmost://tasks/a',
    isSignedIn: false,
  });
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  await act(async () => session.store.setState({ status: 'signedIn', account, engine }));

  expect(screen.getByDisplayValue('Order stickers')).toBeOnTheScreen();
});

test('Back from a deep link leads to Home', async () => {
  await renderShell({ initialUrl: 'fourmost://tasks/a' });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Back' })));
  expect(screen.getByText('Due soon')).toBeOnTheScreen();
});

test('a link keeps the History tab of a task', async () => {
  await renderShell({ initialUrl: 'fourmost://tasks/a?tab=history' });
  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
});

test('the tab bar shows the number of unsent edits while offline', async () => {
  const { engine } = await renderShell();
  await act(async () => engine.status.setState({ isOnline: false, pendingCount: 2 }));
  expect(screen.getByText('Offline · 2 unsent edits')).toBeOnTheScreen();
});

describe('with a sidebar, Back from a project opened from another tab', () => {
  const phoneWindow = Dimensions.get('window');

  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1024 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  beforeEach(async () => {
    await renderShell();
    await navigateTo('MyTasks');
    await navigateTo('Project', { projectId: 'launch' });
    await goBack();
  });

  test('returns to that tab', () => {
    expect(navigationRef.getCurrentRoute().name).toBe('MyTasks');
  });

  test('leads to Home on a second Back', async () => {
    await goBack();
    expect(navigationRef.getCurrentRoute().name).toBe('HomeRoot');
  });

  test('leaves the project if that tab was opened again after it', async () => {
    await navigateTo('Project', { projectId: 'launch' });
    await navigateTo('MyTasks');
    await goBack();
    await goBack();
    expect(navigationRef.getCurrentRoute().name).toBe('HomeRoot');
  });

  test("removes the project from Home's stack", async () => {
    await navigateTo('HomeTab');
    expect(navigationRef.getCurrentRoute().name).toBe('HomeRoot');
  });
});
