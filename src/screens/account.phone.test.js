import { act, fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { AppState } from 'react-native';

import { renderScreen, USER } from '../../test/support/phone/renderScreen';
import { AppLock } from '../components/AppLock/AppLock';
import { ToastHost } from '../components/ui/ToastHost';
import { LOCK_TIMEOUT_MS } from '../hooks/settings/useAppLock';
import { useAppLockStore } from '../store/appLockStore';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SettingsScreen } from './SettingsScreen';
import { SignInLinkScreen } from './SignInLinkScreen';
import { VerifyEmailScreen } from './VerifyEmailScreen';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: jest.fn(),
}));

const pressControl = (name, role = 'button') =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

describe('Settings', () => {
  const renderSettings = () =>
    renderScreen(SettingsScreen, {
      operations: { 'auth.getVerification': () => ({ isVerified: true }) },
    });

  test('finds a time zone by one of its cities', async () => {
    const { engine } = await renderSettings();
    await pressControl(/Time zone/);
    fireEvent.changeText(screen.getByLabelText('Search by city or country'), 'osaka');
    await pressControl('Tokyo', 'radio');
    expect(engine.getRow('user', USER.id).timezone).toBe('Asia/Tokyo');
  });

  test('turns one type of notification off', async () => {
    const { engine } = await renderSettings();
    await pressControl('Overdue', 'switch');
    expect(engine.getRow('user', USER.id)).toMatchObject({
      notifyOverdue: false,
      notifyDueSoon: true,
    });
  });

  test.each([true, false])(
    'enables the lock only if authentication succeeds: %s',
    async (success) => {
      useAppLockStore.setState({ isEnabled: false });
      authenticateAsync.mockResolvedValue({ success });
      await renderSettings();
      await pressControl('Biometric lock', 'switch');
      expect(useAppLockStore.getState().isEnabled).toBe(success);
    }
  );
});

describe('biometric lock', () => {
  const isLocked = () => screen.queryByText('Fourmost is locked') !== null;

  function emitAppState(appState, time) {
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(time);
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState));
    dateSpy.mockRestore();
  }

  beforeEach(() => {
    AppState.addEventListener.mockClear();
    useAppLockStore.setState({ isEnabled: true });
  });

  test('covers the app at launch until authentication succeeds', async () => {
    authenticateAsync
      .mockResolvedValueOnce({ success: false })
      .mockResolvedValue({ success: true });
    await renderScreen(AppLock);
    expect(isLocked()).toBe(true);
    await pressControl('Unlock');
    expect(isLocked()).toBe(false);
  });

  test.each([
    [LOCK_TIMEOUT_MS - 1, false],
    [LOCK_TIMEOUT_MS, true],
  ])('after %i ms in the background, locked is %s', async (elapsedMs, expected) => {
    authenticateAsync
      .mockResolvedValueOnce({ success: true })
      .mockResolvedValue({ success: false });
    await renderScreen(AppLock);
    await act(async () => emitAppState('background', 0));
    await act(async () => emitAppState('active', elapsedMs));
    expect(isLocked()).toBe(expected);
  });
});

describe('mailed links', () => {
  async function renderLinkScreen(Screen, operations) {
    const describeLink = () => ({ email: USER.email });
    const options = { params: { token: 'token' }, isSignedIn: false };
    const result = await renderScreen(Screen, {
      ...options,
      operations: { 'auth.describeLink': describeLink, ...operations },
    });
    await screen.findByText(new RegExp(USER.email));
    return result;
  }

  test('a sign-in link is redeemed on a tap, not on load', async () => {
    const redeemLink = jest.fn(() => ({ customToken: 'custom', wasSecured: true }));
    const { actions } = await renderLinkScreen(SignInLinkScreen, {
      'auth.redeemSignInLink': redeemLink,
    });
    expect(redeemLink).not.toHaveBeenCalled();
    await pressControl('Sign in');
    await screen.findByText('We secured your account');
    expect(actions.signInWithToken).toHaveBeenCalledWith('custom');
  });

  test('a short password is not submitted', async () => {
    const resetPassword = jest.fn();
    await renderLinkScreen(ResetPasswordScreen, { 'auth.resetPassword': resetPassword });
    fireEvent.changeText(screen.getByLabelText('New password'), 'short');
    await pressControl('Save and sign in');
    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters.');
    expect(resetPassword).not.toHaveBeenCalled();
  });

  test('verification sends a signed-out user to sign in', async () => {
    const { onNavigate } = await renderLinkScreen(VerifyEmailScreen);
    await pressControl('Sign in');
    expect(onNavigate).toHaveBeenCalledWith('SignIn', undefined);
  });
});

test('Delete account offers an export, with Retry after a network failure', async () => {
  const exportAccount = jest.fn().mockRejectedValue({ reason: 'network' });
  await renderScreen(
    () => (
      <>
        <DeleteAccountScreen />
        <ToastHost />
      </>
    ),
    {
      operations: { 'transfer.exportAccount': exportAccount },
    }
  );
  await pressControl(/Export my data/);
  await screen.findByRole('button', { name: 'Retry' });
  await pressControl('Retry');
  await screen.findByRole('button', { name: /Export my data/, disabled: false });
  expect(exportAccount).toHaveBeenCalledTimes(2);
});

test('Delete account asks for the password when the session is too old', async () => {
  const deleteAccount = jest.fn().mockRejectedValueOnce({ reason: 'recent_sign_in_required' });
  const { actions } = await renderScreen(DeleteAccountScreen, {
    operations: { 'account.delete': deleteAccount },
  });
  await pressControl('Delete my account');
  await pressControl('Delete for good');
  fireEvent.changeText(await screen.findByLabelText('Password'), 'my password');
  await screen.findByRole('button', { name: 'Delete for good', busy: false });
  await pressControl('Delete for good');
  expect(actions.signIn).toHaveBeenCalledWith({ email: USER.email, password: 'my password' });
  expect(deleteAccount).toHaveBeenCalledTimes(2);
});
