import { act, fireEvent, screen } from '@testing-library/react-native';

import { PROJECT, renderScreen } from '../../test/support/phone/renderScreen';
import { InvitationLinkScreen } from './InvitationLinkScreen';
import { ProjectSettingsScreen } from './ProjectSettingsScreen';

const NETWORK_ERROR = { reason: 'network' };

describe('an integration that fails to load in Project settings', () => {
  /** The server responds again once this resolves. */
  async function renderAfterFailure() {
    const getIntegration = jest.fn().mockRejectedValue(NETWORK_ERROR);
    const { engine } = await renderScreen(ProjectSettingsScreen, {
      params: { projectId: PROJECT.id },
      operations: { 'integrations.get': getIntegration },
    });
    const retryRow = await screen.findByRole('button', { name: /^Calendar feed/ });
    getIntegration.mockResolvedValue({ credential: null });
    return { engine, retryRow };
  }

  test('loads on Retry', async () => {
    const { retryRow } = await renderAfterFailure();
    fireEvent.press(retryRow);
    expect(await screen.findByRole('switch', { name: 'Calendar feed' })).toBeOnTheScreen();
  });

  test('loads on reconnection', async () => {
    const { engine } = await renderAfterFailure();
    act(() => engine.status.setState({ isOnline: false }));
    act(() => engine.status.setState({ isOnline: true }));
    expect(await screen.findByRole('switch', { name: 'Calendar feed' })).toBeOnTheScreen();
  });
});

test('a mailed link that fails to load has an exit', async () => {
  await renderScreen(InvitationLinkScreen, {
    params: { token: 'token' },
    operations: { 'invitations.describeLink': () => Promise.reject(NETWORK_ERROR) },
  });
  expect(await screen.findByRole('button', { name: 'Continue to Fourmost' })).toBeOnTheScreen();
});
