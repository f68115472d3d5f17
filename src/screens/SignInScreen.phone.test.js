import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderScreen, USER } from '../../test/support/phone/renderScreen';
import { runToastAction } from '../services/toast';
import { SignInScreen } from './SignInScreen';

test('an unreachable service shows a toast whose Retry signs in again', async () => {
  const { actions } = await renderScreen(SignInScreen, { isSignedIn: false });
  actions.signIn.mockRejectedValueOnce({ reason: 'network' });
  fireEvent.changeText(screen.getByLabelText('Email'), USER.email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a long password');
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Sign in' })));

  await act(async () => runToastAction('Retry'));

  expect(actions.signIn).toHaveBeenCalledTimes(2);
});
